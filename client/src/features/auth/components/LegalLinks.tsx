import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { useOpenLink } from '../../../components/useOpenLink';
import { useOperatorLinks } from '../api/operatorLinkQueries';

/** Shows the links that the operator has configured. */
export const LegalLinks = (): ReactElement => {
  const openLink = useOpenLink();
  const { data: links } = useOperatorLinks();

  const renderLink = (label: string, url: string | null | undefined): ReactElement | null => {
    if (!url) return null;
    return <Button label={label} variant="text" size="compact" onPress={() => openLink(url)} />;
  };

  return (
    <View className="mt-auto flex-row flex-wrap justify-center">
      {renderLink('Terms', links?.termsUrl)}
      {renderLink('Privacy policy', links?.privacyPolicyUrl)}
    </View>
  );
};
