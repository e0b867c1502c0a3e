import { useState } from 'react';

interface CopyButtonProps {
  label: string;
  text: string;
}

export function CopyButton({ label, text }: CopyButtonProps) {
  const [isCopied, setIsCopied] = useState(false);

  async function copyText() {
    await navigator.clipboard.writeText(text);
    setIsCopied(true);
  }

  return (
    <button className="copy" title="Copy" onClick={copyText} onBlur={() => setIsCopied(false)}>
      <small>{isCopied ? 'Copied' : label}</small>
      {text}
    </button>
  );
}
