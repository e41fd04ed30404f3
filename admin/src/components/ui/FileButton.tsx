import { useRef, type ChangeEvent, type ReactElement } from 'react';
import { Button, type ButtonProps } from './Button';

interface FileButtonProps extends ButtonProps {
  accept: string;
  onSelectFile: (file: File) => void;
}

export function FileButton({ accept, onSelectFile, ...props }: FileButtonProps): ReactElement {
  const inputRef = useRef<HTMLInputElement>(null);

  function handleChange(event: ChangeEvent<HTMLInputElement>): void {
    const file = event.target.files?.[0];
    if (file) {
      onSelectFile(file);
    }
    // Choosing the same file again must fire another change event.
    event.target.value = '';
  }

  return (
    <>
      <Button variant="outline" onClick={() => inputRef.current?.click()} {...props} />
      <input ref={inputRef} type="file" accept={accept} onChange={handleChange} hidden />
    </>
  );
}
