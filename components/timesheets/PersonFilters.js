import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OptionSheet, PillButton, SearchField } from '..';
import { SPACING } from '../../constants/layout';
import { useSiteOptions } from '../../hooks/siteOptions';

/** A search field beside a site filter. An undefined `siteId` stands for all sites. */
export function PersonFilters({ searchText, onSearchChange, siteId, onSiteChange }) {
  const { t } = useTranslation();
  const [isChoosingSite, setIsChoosingSite] = useState(false);
  const options = useSiteOptions();
  const siteLabel =
    options.find(({ value }) => value === siteId)?.label ?? t('timesheets:filter.site');
  return (
    <View style={styles.filters}>
      <View style={styles.search}>
        <SearchField
          value={searchText}
          onChangeText={onSearchChange}
          placeholder={t('timesheets:filter.search')}
        />
      </View>
      <View style={styles.site}>
        <PillButton
          icon="business-outline"
          title={siteLabel}
          isSelected={Boolean(siteId)}
          onPress={() => setIsChoosingSite(true)}
        />
      </View>
      <OptionSheet
        isVisible={isChoosingSite}
        onClose={() => setIsChoosingSite(false)}
        title={t('timesheets:filter.site')}
        options={options}
        value={siteId}
        onChange={onSiteChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  search: { flex: 1 },
  site: { maxWidth: '48%' },
});
