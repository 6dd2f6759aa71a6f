import { memo, useState } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow } from '../../../components/Chip';
import { LineIcon } from '../../../components/LineIcon';
import { SearchField } from '../../../components/SearchField';
import { Typography } from '../../../components/Typography';
import { useAppSelector } from '../../../hooks/storeHooks';
import { useStrings } from '../../../hooks/useStrings';
import { discoverStrings } from '../../../i18n/discover';
import { FILTER_NAMES, type FilterName } from '../../../lib/catalogue/facets';
import { selectIsOnline } from '../../../store/deviceSlice';
import type { WorkSearch } from '../useWorkSearch';
import { FilterSheet } from './FilterSheet';

function OfflineBanner() {
  const strings = useStrings(discoverStrings);
  return (
    <View role="status" className="flex-row items-center gap-2 bg-mutedBackground px-gutter py-2">
      <LineIcon name="offline" size="small" color="foregroundMuted" />
      <Typography variant="caption" color="foregroundMuted" className="flex-1">
        {strings.offline}
      </Typography>
    </View>
  );
}

function FilterChip({ name, search }: { name: FilterName; search: WorkSearch }) {
  const strings = useStrings(discoverStrings);
  const [isOpen, setIsOpen] = useState(false);
  const [firstValue, ...otherValues] = search.filters[name];
  const suffix = otherValues.length > 0 ? ` +${otherValues.length}` : '';
  return (
    <>
      <Chip
        label={firstValue ? strings.filterValues[firstValue] + suffix : strings.filterNames[name]}
        isSelected={firstValue !== undefined}
        trailingIcon="chevronDown"
        onPress={() => setIsOpen(true)}
      />
      <FilterSheet name={name} search={search} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

const FilterChips = memo(function Chips({ search }: { search: WorkSearch }) {
  return (
    <ChipRow>
      {FILTER_NAMES.map(name => (
        <FilterChip key={name} name={name} search={search} />
      ))}
    </ChipRow>
  );
});

interface SearchControlsProps {
  search: WorkSearch;
  query: string;
  placeholder: string;
  onQueryChange(query: string): void;
}

export function SearchControls({ search, query, placeholder, onQueryChange }: SearchControlsProps) {
  const isOnline = useAppSelector(selectIsOnline);
  return (
    <View className="gap-1.5">
      <SearchField placeholder={placeholder} query={query} onChange={onQueryChange} />
      <FilterChips search={search} />
      {!isOnline && <OfflineBanner />}
    </View>
  );
}
