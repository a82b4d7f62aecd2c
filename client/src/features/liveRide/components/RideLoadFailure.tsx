import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { getErrorMessage, hasErrorCode } from '../../connectivity/errorMessages';
import { goHome } from '../../navigation/navigationActions';

type RideLoadFailureProps = { error: Error; onRetry: () => void };

/** A link with a malformed id is refused as `invalid_request`, and no retry can load it either. */
export const RideLoadFailure = ({ error, onRetry }: RideLoadFailureProps): ReactElement =>
  hasErrorCode(error, 'not_found') || hasErrorCode(error, 'invalid_request') ? (
    <EmptyState
      icon={MapPinOff}
      title="We can’t find this ride"
      message="It may belong to another account, or you’re no longer part of it."
      action={{ label: 'Go to Home', onPress: goHome }}
    />
  ) : (
    <ErrorState title="Your ride didn’t load" message={getErrorMessage(error)} onRetry={onRetry} />
  );
