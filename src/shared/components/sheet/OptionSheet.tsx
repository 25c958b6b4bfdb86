import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Column from '../base/Column';
import SelectableRow from '../controls/SelectableRow';
import EmptyState from '../feedback/EmptyState';
import SearchField from '../fields/SearchField';
import ListSheet from './ListSheet';
import { filterOptions, type Option } from './options';
import Sheet from './Sheet';
import type { SheetProps } from './SheetFrame';

const MAX_UNSEARCHABLE_OPTION_COUNT = 8;

interface Props<Value> extends Omit<
  SheetProps,
  'toolbar' | 'hasUnsavedChanges'
> {
  options: readonly Option<Value>[];
  value?: Value;
  onSelect(value: Value): void;
}

/** A single choice. Selecting closes the sheet; a long list gets a search field. */
export default function OptionSheet<Value extends string | null>({
  options,
  value,
  onSelect,
  ...sheetProps
}: Props<Value>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  if (!sheetProps.isOpen && query) {
    setQuery('');
  }

  function renderOption(option: Option<Value>): ReactElement {
    return (
      <SelectableRow
        key={String(option.value)}
        title={option.label}
        subtitle={option.description}
        isSelected={option.value === value}
        onPress={() => {
          sheetProps.onClose();
          onSelect(option.value);
        }}
      />
    );
  }

  if (options.length <= MAX_UNSEARCHABLE_OPTION_COUNT) {
    return (
      <Sheet {...sheetProps}>
        <Column role="radiogroup" gap="sm">
          {options.map(renderOption)}
        </Column>
      </Sheet>
    );
  }
  return (
    <ListSheet
      {...sheetProps}
      toolbar={
        <SearchField
          label={t('actions.search')}
          value={query}
          onChangeText={setQuery}
        />
      }
      items={sheetProps.isOpen ? filterOptions(options, query) : []}
      getKey={option => String(option.value)}
      renderItem={renderOption}
      empty={<EmptyState icon="magnify" title={t('noMatches')} />}
    />
  );
}
