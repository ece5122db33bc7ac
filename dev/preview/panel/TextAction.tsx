import { useState } from 'react';

interface TextActionProps {
  label: string;
  actionLabel: string;
  initialText: string;
  onSubmit: (text: string) => void;
}

export function TextAction({
  label,
  actionLabel,
  initialText,
  onSubmit,
}: TextActionProps): React.JSX.Element {
  const [text, setText] = useState(initialText);

  return (
    <form
      onSubmit={event => {
        event.preventDefault();
        onSubmit(text);
      }}
    >
      <label>
        {label}
        <input type="text" value={text} onChange={event => setText(event.target.value)} />
      </label>
      <button>{actionLabel}</button>
    </form>
  );
}
