import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { isKnownConditionType } from '../../utils/redirectRules/redirectConditions';
import { hasServerFeature, type RedirectConditionType } from '../../utils/servers/serverFeatures';
import { GroupRow } from '../ui/GroupRow';
import type { IconName } from '../ui/Icon';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';

const TYPE_ICONS: Record<RedirectConditionType, IconName> = {
  device: 'phone-portrait-outline',
  browser: 'compass-outline',
  language: 'language-outline',
  'geolocation-country-code': 'earth-outline',
  'geolocation-city-name': 'location-outline',
  'ip-address': 'git-network-outline',
  'query-param': 'code-outline',
  'any-value-query-param': 'code-working-outline',
  'valueless-query-param': 'code-slash-outline',
  'before-date': 'hourglass-outline',
  'after-date': 'calendar-outline',
};

const ORDERED_TYPES = Object.keys(TYPE_ICONS).filter(isKnownConditionType);

interface AddConditionButtonProps {
  serverVersion: string;
  onAdd: (type: RedirectConditionType) => void;
}

export function AddConditionButton({ serverVersion, onAdd }: AddConditionButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('redirectRules.form.addCondition');

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectType(type: RedirectConditionType): void {
    setIsOpen(false);
    onAdd(type);
  }

  return (
    <>
      <RowGroup>
        <GroupRow icon="add-circle-outline" tone="accent" label={label} onPress={openSheet} />
      </RowGroup>
      <Sheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <RowGroup>
          {ORDERED_TYPES.filter(type => hasServerFeature(serverVersion, type)).map(type => (
            <GroupRow
              key={type}
              icon={TYPE_ICONS[type]}
              label={t(`redirectRules.types.${type}`)}
              onPress={() => selectType(type)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
