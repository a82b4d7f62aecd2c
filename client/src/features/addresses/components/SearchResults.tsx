import type { Address } from '@sameway/contracts';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { Banner } from '../../../components/Banner';
import { useIsOffline } from '../../connectivity/connectivityHooks';
import { getErrorMessage } from '../../connectivity/errorMessages';
import { useAddressSearch } from '../api/geocodingQueries';
import { excludeAddresses, getAddressKey } from '../core/addresses';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { CATEGORY_ICONS } from './addressIcons';
import { AddressOption, type AddressChoiceProps } from './AddressOption';
import { AddressSkeleton } from './AddressSkeleton';
import { SearchNotice } from './SearchNotice';

const SEARCH_DEBOUNCE_MS = 120;

type SearchResultsProps = AddressChoiceProps & {
  query: string;
  /** Saved and recent addresses that are already listed above the results. */
  listedAddresses: Address[];
};

export const SearchResults = ({
  query,
  listedAddresses,
  ...choiceProps
}: SearchResultsProps): ReactElement => {
  const isOffline = useIsOffline();
  const searchedQuery = useDebouncedValue(query, SEARCH_DEBOUNCE_MS);
  const {
    data: results,
    error,
    isPlaceholderData,
    refetch,
  } = useAddressSearch(searchedQuery, choiceProps.origin);

  if (!results && isOffline) {
    return (
      <SearchNotice
        icon={WifiOff}
        title="Search needs a connection"
        message="Results will appear when you’re back online."
      />
    );
  }
  if (!results && error) {
    return (
      <Banner
        tone="danger"
        title="Search didn’t work"
        message={getErrorMessage(error)}
        action={{ label: 'Retry', onPress: () => void refetch() }}
        className="my-2"
      />
    );
  }
  if (!results || (results.length === 0 && isPlaceholderData)) {
    return <AddressSkeleton label="Searching" rowCount={3} />;
  }
  if (results.length === 0 && listedAddresses.length === 0) {
    return (
      <SearchNotice
        icon={SearchX}
        title={`No results for “${searchedQuery}”`}
        message="Check the spelling, or use the map."
      />
    );
  }
  return (
    <>
      {excludeAddresses(results, listedAddresses).map((result) => (
        <AddressOption
          key={getAddressKey(result)}
          address={result}
          icon={CATEGORY_ICONS[result.category]}
          {...choiceProps}
        />
      ))}
    </>
  );
};
