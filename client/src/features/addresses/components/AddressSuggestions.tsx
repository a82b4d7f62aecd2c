import Clock from 'lucide-react-native/icons/clock';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { AddressRow } from '../../../components/AddressRow';
import { Divider } from '../../../components/Divider';
import { SectionHeader } from '../../../components/SectionHeader';
import { useRecentDestinations } from '../api/recentDestinationQueries';
import { useSavedAddresses } from '../api/savedAddressQueries';
import { excludeAddresses, getAddressKey, matchesQuery } from '../core/addresses';
import { SAVED_ADDRESS_ICONS } from './addressIcons';
import { AddressOption, type AddressChoiceProps } from './AddressOption';
import { SearchNotice } from './SearchNotice';
import { SearchResults } from './SearchResults';

type AddressSuggestionsProps = AddressChoiceProps & {
  /** The text in the search field. */
  text: string;
  /** Shown first while the field is empty. */
  leadingRow?: ReactNode;
  onPickOnMap: () => void;
};

/** Saved and recent addresses while `text` is empty; those that match and the search results otherwise. */
export const AddressSuggestions = ({
  text,
  leadingRow,
  onPickOnMap,
  ...choiceProps
}: AddressSuggestionsProps): ReactElement => {
  const query = text.trim();
  const { data: allSaved = [] } = useSavedAddresses();
  const { data: allRecent = [] } = useRecentDestinations();
  const saved = allSaved.filter(({ name, address }) => matchesQuery(`${name} ${address.label}`, query));
  const savedAddresses = saved.map(({ address }) => address);
  const recent = excludeAddresses(allRecent, savedAddresses).filter(({ label }) =>
    matchesQuery(label, query),
  );

  const savedRows = saved.map(({ id, kind, name, address }) => (
    <AddressOption key={id} address={address} name={name} icon={SAVED_ADDRESS_ICONS[kind]} {...choiceProps} />
  ));
  const recentRows = recent.map((address) => (
    <AddressOption key={getAddressKey(address)} address={address} icon={Clock} {...choiceProps} />
  ));
  const mapRow = <AddressRow icon={MapPinned} title="Pick on map" isAccent onPress={onPickOnMap} />;

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerClassName="px-5 pb-4 pt-2"
    >
      {query === '' ? (
        <>
          {leadingRow}
          {mapRow}
          {saved.length > 0 && <SectionHeader title="Saved" />}
          {savedRows}
          {recent.length > 0 && <SectionHeader title="Recent" />}
          {recentRows}
          {saved.length + recent.length === 0 && (
            <SearchNotice
              icon={Search}
              title="Search the city"
              message="Type an address, a street or a place."
            />
          )}
        </>
      ) : (
        <>
          {savedRows}
          {recentRows}
          <SearchResults query={query} listedAddresses={[...savedAddresses, ...recent]} {...choiceProps} />
          <Divider className="my-2" />
          {mapRow}
        </>
      )}
    </ScrollView>
  );
};
