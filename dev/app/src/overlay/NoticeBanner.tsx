import { useEffect, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { dismissNotice, useNoticeStore } from './noticeStore';
import { OverlayButton } from './OverlayButton';
import { overlayStyles } from './overlayStyles';

const NOTICE_DURATION_MS = 20_000;

const styles = StyleSheet.create({
  banner: { alignSelf: 'stretch', alignItems: 'center', flexDirection: 'row', borderRadius: 20, padding: 4 },
  content: { flex: 1, gap: 2, paddingLeft: 12, paddingVertical: 8 },
});

export const NoticeBanner = (): ReactElement | null => {
  const notice = useNoticeStore((state) => state.notice);

  useEffect(() => {
    const timer = setTimeout(dismissNotice, NOTICE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  if (!notice) return null;
  return (
    <View role="status" aria-label={notice.source} style={[overlayStyles.surface, styles.banner]}>
      <View style={styles.content}>
        <Text style={overlayStyles.caption}>{notice.source}</Text>
        <Text selectable style={overlayStyles.text}>
          {notice.text}
        </Text>
      </View>
      {notice.action && <OverlayButton {...notice.action} />}
      <OverlayButton label="Dismiss" onPress={dismissNotice} />
    </View>
  );
};
