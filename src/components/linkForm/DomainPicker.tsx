import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { useAppSelector } from '../../hooks/useAppStore';
import { selectActiveServer } from '../../store/serversSlice';
import { metrics } from '../../styles/metrics';
import { spacingScale } from '../../styles/spacingScale';
import { getBasePath } from '../../utils/urls/urlDisplay';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { OptionSheet } from '../ui/OptionSheet';
import { PressableOpacity } from '../ui/PressableOpacity';
import { SlugPrefix } from './SlugPrefix';

interface DomainPickerProps {
  /** `null` is the default domain. */
  value: string | null;
  onChange: (domain: string | null) => void;
}

/** The prefix of the slug field. It is plain text unless the server has a domain to change to. */
export function DomainPicker({ value, onChange }: DomainPickerProps): React.JSX.Element {
  const { t } = useTranslation();
  const server = useAppSelector(selectActiveServer);
  const domains = server?.domains ?? [];
  const [isOpen, setIsOpen] = useState(false);
  // A key that is limited to one domain lists only that domain, and the server creates every link there.
  const defaultDomain = domains.find(domain => domain.isDefault) ?? domains[0];
  const selectedAuthority = value ?? defaultDomain?.authority ?? '';
  const prefix = selectedAuthority + getBasePath(server?.baseUrl ?? '');

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectDomain(authority: string): void {
    const isDefault = domains.some(domain => domain.isDefault && domain.authority === authority);
    onChange(isDefault ? null : authority);
  }

  if (domains.every(domain => domain.authority === selectedAuthority)) {
    return <SlugPrefix text={`${prefix}/`} />;
  }
  return (
    <>
      <PressableOpacity
        aria-label={t('linkForm.domain.buttonLabel', { domain: selectedAuthority })}
        onPress={openSheet}
        style={styles.button}
      >
        <AppText color="accent" numberOfLines={1} ellipsizeMode="middle" style={styles.authority}>
          {prefix}
        </AppText>
        <Icon name="chevron-down" size={14} color="accent" />
      </PressableOpacity>
      <SlugPrefix text="/" />
      <OptionSheet
        isOpen={isOpen}
        title={t('linkForm.domain.title')}
        options={domains.map(({ authority, isDefault }) => ({
          value: authority,
          label: authority,
          trailingText: isDefault ? t('linkForm.domain.default') : undefined,
        }))}
        value={selectedAuthority}
        onChange={selectDomain}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '60%',
    minHeight: metrics.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingRight: spacingScale.xs,
  },
  authority: { flexShrink: 1 },
});
