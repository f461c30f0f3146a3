import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionList, PickerButton, QueryView, SearchField, SegmentedControl, Sheet } from '..';
import { useDebouncedValue } from '../../hooks/debounce';
import { usePeople, usePerson } from '../../hooks/people';
import { NoSearchResults } from '../people/NoSearchResults';

// `inactive` includes deleted accounts, whose hours stay for the retention period.
const FILTERS = ['current', 'inactive'];

function PersonOptions({ userId, onSelect }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const [filter, setFilter] = useState(FILTERS[0]);
  const query = usePeople({ search, filter });

  function renderOptions({ pages: [{ items, nextCursor }] }) {
    if (items.length === 0) return <NoSearchResults />;
    const options = items.map(({ id, fullName, employeeNo }) => ({
      value: id,
      label: fullName,
      description: t('people:employeeNo', { employeeNo }),
    }));
    if (!search) options.unshift({ value: undefined, label: t('export:everyone') });
    return (
      <OptionList
        options={options}
        value={userId}
        onChange={onSelect}
        footnote={nextCursor && t('export:searchHint')}
      />
    );
  }

  return (
    <>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('people:search')}
      />
      <SegmentedControl
        options={FILTERS.map((value) => ({ value, label: t(`people:filter.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
      <QueryView query={query}>{renderOptions}</QueryView>
    </>
  );
}

function SelectedPersonButton({ userId, ...props }) {
  const { t } = useTranslation();
  const fullName = usePerson(userId).data?.person.fullName;
  return <PickerButton text={fullName ?? t('export:onePerson')} {...props} />;
}

/** Chooses one person, or everyone with an undefined `userId`. */
export function PersonSelect({ userId, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const buttonProps = { label: t('export:person'), onPress: () => setIsOpen(true) };

  function selectPerson(selectedId) {
    setIsOpen(false);
    onChange(selectedId);
  }

  return (
    <>
      {userId ? (
        <SelectedPersonButton userId={userId} {...buttonProps} />
      ) : (
        <PickerButton text={t('export:everyone')} {...buttonProps} />
      )}
      <Sheet isVisible={isOpen} onClose={() => setIsOpen(false)} title={buttonProps.label}>
        <PersonOptions userId={userId} onSelect={selectPerson} />
      </Sheet>
    </>
  );
}
