import { FlashList } from '@shopify/flash-list';
import type { CountryCode } from 'libphonenumber-js';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { searchCountries } from './countries';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Text } from './Text';
import { TextField } from './TextField';

type CountryListProps = { selectedCode: CountryCode; onSelect: (code: CountryCode) => void };

export const CountryList = ({ selectedCode, onSelect }: CountryListProps): ReactElement => {
  const [query, setQuery] = useState('');
  const matches = searchCountries(query);
  const countries = [
    ...matches.filter(({ code }) => code === selectedCode),
    ...matches.filter(({ code }) => code !== selectedCode),
  ];
  return (
    <>
      <TextField
        label="Search countries"
        isLabelHidden
        placeholder="Country or calling code"
        autoCorrect={false}
        returnKeyType="search"
        leading={<Icon icon={Search} color="muted" />}
        value={query}
        onChangeText={setQuery}
        className="px-5 pb-2"
      />
      {/* On iOS a sheet inherits its screen's ScrollView context, in which a FlatList logs an error. */}
      <FlashList
        data={countries}
        keyExtractor={({ code }) => code}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: 4 }}
        renderItem={({ item: country }) => (
          <ListRow
            title={country.name}
            value={country.callingCode}
            leading={
              <Text aria-hidden variant="heading">
                {country.flag}
              </Text>
            }
            isSelected={country.code === selectedCode}
            onPress={() => {
              onSelect(country.code);
            }}
          />
        )}
        ListEmptyComponent={
          <Text tone="muted" className="px-5 py-8 text-center">
            No country found. Try its English name or its calling code.
          </Text>
        }
      />
    </>
  );
};
