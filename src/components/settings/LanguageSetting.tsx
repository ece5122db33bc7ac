import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectSettings, settingsChanged } from '../../store/settingsSlice';
import type { Language, LanguagePreference } from '../../types/settings';
import { GroupRow } from '../ui/GroupRow';
import { OptionSheet } from '../ui/OptionSheet';
import { RowGroup } from '../ui/RowGroup';

const LANGUAGE_PREFERENCES: LanguagePreference[] = ['system', 'en', 'de', 'es'];

/** Not translated, so that users find their language whichever one is shown. */
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', de: 'Deutsch', es: 'Español' };

export function LanguageSetting(): React.JSX.Element {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const [isOpen, setIsOpen] = useState(false);

  function getLanguageName(language: LanguagePreference): string {
    return language === 'system' ? t('settings.language.system') : LANGUAGE_NAMES[language];
  }

  return (
    <>
      <RowGroup>
        <GroupRow
          icon="language-outline"
          label={t('settings.language.title')}
          value={getLanguageName(settings.language)}
          hasChevron
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      <OptionSheet
        isOpen={isOpen}
        title={t('settings.language.title')}
        options={LANGUAGE_PREFERENCES.map(language => ({
          value: language,
          label: getLanguageName(language),
        }))}
        value={settings.language}
        onChange={language => dispatch(settingsChanged({ language }))}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
