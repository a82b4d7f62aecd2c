import type { User } from '@sameway/contracts';
import { useRouter } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Smartphone from 'lucide-react-native/icons/smartphone';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListGroup } from '../../../../components/ListGroup';
import { ListRow } from '../../../../components/ListRow';
import { RatingLabel } from '../../../../components/RatingLabel';
import { formatPhone } from '../../../../format/phone';
import { formatDate } from '../../../../format/time';
import { getCounterpartRoleName } from '../roleNames';

export const ProfileFacts = ({ user }: { user: User }): ReactElement => {
  const router = useRouter();
  return (
    <View>
      <ListGroup title="Phone number" footnote={`${getCounterpartRoleName(user)} never see your number.`}>
        <ListRow
          icon={Smartphone}
          title={formatPhone(user.phone)}
          value="Change"
          onPress={() => router.navigate('/settings/phone')}
        />
      </ListGroup>
      <ListGroup title="You on Sameway">
        <ListRow
          icon={ThumbsUp}
          title="Rating"
          trailing={
            <View className="pr-1">
              <RatingLabel
                ratingAvg={user.ratingAvg}
                ratingCount={user.ratingCount}
                hasCount
                variant="body"
              />
            </View>
          }
        />
        <ListRow icon={CalendarDays} title="Joined" value={formatDate(user.createdAt)} />
      </ListGroup>
    </View>
  );
};
