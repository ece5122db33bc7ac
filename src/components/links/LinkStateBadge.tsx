import { useTranslation } from 'react-i18next';

import type { LinkState } from '../../types/links';
import { Badge } from '../ui/Badge';

const STATE_APPEARANCES = {
  expired: { tone: 'danger', icon: 'time-outline' },
  limitReached: { tone: 'warning', icon: 'speedometer-outline' },
  scheduled: { tone: 'accent', icon: 'calendar-outline' },
} as const;

interface LinkStateBadgeProps {
  state: LinkState;
}

/** Renders nothing for an active link. */
export function LinkStateBadge({ state }: LinkStateBadgeProps): React.JSX.Element | null {
  const { t } = useTranslation();
  return state === 'active' ? null : (
    <Badge label={t(`links.state.${state}`)} {...STATE_APPEARANCES[state]} />
  );
}
