import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../ui/RowGroup';
import { SwitchRow } from '../ui/SwitchRow';
import { DateRow } from './DateRow';
import type { LinkFormControl } from './useLinkForm';

interface MoreOptionFieldsProps {
  control: LinkFormControl;
}

export function MoreOptionFields({ control }: MoreOptionFieldsProps): React.JSX.Element {
  const { t } = useTranslation();
  const { field: forwardQuery } = useController({ control, name: 'forwardQuery' });
  const { field: crawlable } = useController({ control, name: 'crawlable' });

  return (
    <RowGroup>
      <DateRow control={control} name="validSince" />
      <SwitchRow
        icon="arrow-redo-outline"
        label={t('linkForm.moreOptions.forwardQuery')}
        caption={t('linkForm.moreOptions.forwardQueryCaption')}
        value={forwardQuery.value}
        onValueChange={forwardQuery.onChange}
      />
      <SwitchRow
        icon="globe-outline"
        label={t('linkForm.moreOptions.crawlable')}
        caption={t('linkForm.moreOptions.crawlableCaption')}
        value={crawlable.value}
        onValueChange={crawlable.onChange}
      />
    </RowGroup>
  );
}
