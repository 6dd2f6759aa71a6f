import { useMemo } from 'react';
import { ScrollView, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { BottomSheet } from '../../../components/BottomSheet';
import { LineIcon } from '../../../components/LineIcon';
import { RowPressable } from '../../../components/RowPressable';
import { Typography } from '../../../components/Typography';
import { useStrings } from '../../../hooks/useStrings';
import { commonStrings } from '../../../i18n/common';
import { discoverStrings } from '../../../i18n/discover';
import { formatCount } from '../../../i18n/formats';
import { FILTER_VALUES, type FilterName } from '../../../lib/catalogue/facets';
import type { Filters } from '../../../lib/catalogue/types';
import type { WorkSearch } from '../useWorkSearch';

type FilterValue = Filters[FilterName][number];

interface FilterOptionProps {
  value: FilterValue;
  workCount: number;
  isChecked: boolean;
  onPress(): void;
}

function FilterOption({ value, workCount, isChecked, onPress }: FilterOptionProps) {
  const strings = useStrings(discoverStrings);
  const hint = strings.filterHints[value];
  const box = isChecked ? 'border-accent bg-accent' : 'border-foregroundSubtle';
  return (
    <RowPressable
      role="checkbox"
      aria-checked={isChecked}
      onPress={onPress}
      className="min-h-touchTarget flex-row items-center gap-3 px-gutter py-2"
    >
      <View className={`h-5 w-5 items-center justify-center rounded border ${box}`}>
        {isChecked && <LineIcon name="check" size="small" color="onAccent" />}
      </View>
      <View className="flex-1">
        <Typography variant="heading" font="regular">
          {strings.filterValues[value]}
        </Typography>
        {hint !== undefined && (
          <Typography variant="caption" color="foregroundSubtle">
            {hint}
          </Typography>
        )}
      </View>
      <Typography color="foregroundSubtle">{formatCount(workCount)}</Typography>
    </RowPressable>
  );
}

interface FilterFormProps {
  name: FilterName;
  search: WorkSearch;
  onClose(): void;
}

function FilterForm({ name, search, onClose }: FilterFormProps) {
  const strings = useStrings(discoverStrings);
  const { clear } = useStrings(commonStrings);
  const { filters, result, setFilters, searchWithFilters } = search;
  const values: FilterValue[] = FILTER_VALUES[name];
  const selectedValues: FilterValue[] = filters[name];
  const workCounts = useMemo(
    () => values.map(value => searchWithFilters({ ...filters, [name]: [value] }).workIds.length),
    [filters, name, searchWithFilters, values],
  );
  const selectValues = (newValues: FilterValue[]) => setFilters({ ...filters, [name]: newValues });
  const toggleValue = (toggledValue: FilterValue) =>
    selectValues(
      values.filter(value => selectedValues.includes(value) !== (value === toggledValue)),
    );

  return (
    <>
      <ScrollView>
        {values.map((value, index) => (
          <FilterOption
            key={value}
            value={value}
            workCount={workCounts[index]}
            isChecked={selectedValues.includes(value)}
            onPress={() => toggleValue(value)}
          />
        ))}
      </ScrollView>
      <View className="flex-row items-center gap-2.5 px-gutter pt-3">
        <ActionButton
          variant="secondary"
          label={clear}
          isDisabled={selectedValues.length === 0}
          onPress={() => selectValues([])}
        />
        <ActionButton
          label={strings.formatShowWorks(result.workIds.length)}
          onPress={onClose}
          className="flex-1"
        />
      </View>
    </>
  );
}

export function FilterSheet({ isOpen, ...form }: FilterFormProps & { isOpen: boolean }) {
  const strings = useStrings(discoverStrings);
  return (
    <BottomSheet title={strings.filterNames[form.name]} isOpen={isOpen} onClose={form.onClose}>
      <FilterForm {...form} />
    </BottomSheet>
  );
}
