import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { goBack } from '../../navigation/navigationActions';
import { PaymentConfirmation } from '../../payments/components/PaymentConfirmation';
import { getCounterpartName } from '../core/counterpartName';
import { FareSummary, type CompletedRideProps } from './FareSummary';

export const PaymentStep = ({ ride, payment }: CompletedRideProps): ReactElement => (
  <Screen
    header="none"
    footer={
      <>
        <View className="pb-2">
          <Text role="heading" variant="heading" numberOfLines={2} className="text-center">
            Did {getCounterpartName(ride)} pay you?
          </Text>
        </View>
        <PaymentConfirmation payment={payment} />
      </>
    }
  >
    <FareSummary ride={ride} payment={payment} dismissAction={{ label: 'Later', onPress: goBack }} />
  </Screen>
);
