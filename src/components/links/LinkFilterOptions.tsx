import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../hooks/useAppStore';
import { selectActiveServer } from '../../store/serversSlice';
import { spacingScale } from '../../styles/spacingScale';
import type { LinkQuery, TagsMode } from '../../types/links';
import { hasServerFeature } from '../../utils/servers/serverFeatures';
import { RowGroup } from '../ui/RowGroup';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SelectableRow } from '../ui/SelectableRow';
import { SwitchRow } from '../ui/SwitchRow';

const TAGS_MODES: TagsMode[] = ['any', 'all'];

interface LinkFilterOptionsProps {
  query: LinkQuery;
  onChange: (changes: Partial<LinkQuery>) => void;
}

export function LinkFilterOptions({ query, onChange }: LinkFilterOptionsProps): React.JSX.Element {
  const { t } = useTranslation();
  const server = useAppSelector(selectActiveServer);
  const domains = server && hasServerFeature(server.version, 'domainFilter') ? server.domains : [];

  return (
    <View style={styles.options}>
      <RowGroup>
        <SwitchRow
          icon="time-outline"
          label={t('links.filter.hideExpired')}
          value={query.hideExpired}
          onValueChange={hideExpired => onChange({ hideExpired })}
        />
        <SwitchRow
          icon="speedometer-outline"
          label={t('links.filter.hideLimitReached')}
          value={query.hideLimitReached}
          onValueChange={hideLimitReached => onChange({ hideLimitReached })}
        />
      </RowGroup>
      {domains.length > 1 && (
        <RowGroup title={t('links.filter.domain')}>
          {[null, ...domains].map(domain => (
            <SelectableRow
              key={domain?.authority ?? ''}
              role="radio"
              isInset
              label={domain?.authority ?? t('links.filter.allDomains')}
              isSelected={domain?.authority === query.domain?.authority}
              onPress={() => onChange({ domain })}
            />
          ))}
        </RowGroup>
      )}
      <SegmentedControl
        label={t('links.filter.tagsMode.label')}
        options={TAGS_MODES.map(mode => ({ value: mode, label: t(`links.filter.tagsMode.${mode}`) }))}
        value={query.tagsMode}
        onChange={tagsMode => onChange({ tagsMode })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacingScale.md, paddingBottom: spacingScale.xs },
});
