import { AppText } from './AppText';

interface GroupTitleProps {
  title: string;
}

export function GroupTitle({ title }: GroupTitleProps): React.JSX.Element {
  return (
    <AppText role="heading" variant="captionStrong" color="textMuted">
      {title}
    </AppText>
  );
}
