import type { User } from '@sameway/contracts';
import { useRouter } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListGroup } from '../../../../components/ListGroup';
import { ListRow } from '../../../../components/ListRow';
import { formatCount } from '../../../../format/count';
import { formatPhone } from '../../../../format/phone';
import { formatDate } from '../../../../format/time';
import { getCounterpartName } from '../roleNames';

export const ProfileFacts = ({ user }: { user: User }): ReactElement => {
  const router = useRouter();
  const ratingText =
    user.ratingCount > 0
      ? `${user.ratingAvg.toFixed(1)} · ${formatCount(user.ratingCount, 'rating')}`
      : 'New';
  return (
    <View>
      <ListGroup title="Phone number" footnote={`${getCounterpartName(user)} never see your number.`}>
        <ListRow
          icon={Smartphone}
          title={formatPhone(user.phone)}
          value="Change"
          onPress={() => router.push('/settings/phone')}
        />
      </ListGroup>
      <ListGroup title="You on Sameway">
        <ListRow icon={Star} title="Rating" value={ratingText} />
        <ListRow icon={CalendarDays} title="Joined" value={formatDate(user.createdAt)} />
      </ListGroup>
    </View>
  );
};
