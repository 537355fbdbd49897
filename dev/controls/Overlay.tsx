import { useEffect, useRef, type CSSProperties, type ReactNode } from 'react';
import { createPortal } from 'react-dom';

interface OverlayProps {
  label: string;
  role?: 'alertdialog';
  style: CSSProperties;
  /** Called for Escape, and for a click on the backdrop. */
  onDismiss?(): void;
  children: ReactNode;
}

const FULL_SCREEN: CSSProperties = {
  display: 'flex',
  width: '100%',
  height: '100%',
  maxWidth: 'none',
  maxHeight: 'none',
  boxSizing: 'border-box',
  margin: 0,
  border: 0,
  outline: 0,
  background: 'none',
};

/** A modal layer above the whole app, for the stand-ins of system UI. */
export function Overlay({ label, role, style, onDismiss, children }: OverlayProps) {
  const dialogRef = useRef<HTMLDialogElement>(null);
  useEffect(() => {
    const dialog = dialogRef.current;
    const root = document.getElementById('root');
    dialog?.showModal();
    dialog?.focus();
    root?.setAttribute('aria-hidden', 'true');
    return () => root?.removeAttribute('aria-hidden');
  }, []);
  return createPortal(
    <dialog
      ref={dialogRef}
      role={role}
      aria-label={label}
      tabIndex={-1}
      style={{ ...FULL_SCREEN, ...style }}
      onClick={(event) => {
        event.stopPropagation();
        if (event.target === event.currentTarget) onDismiss?.();
      }}
      onCancel={(event) => {
        event.preventDefault();
        onDismiss?.();
      }}
    >
      {children}
    </dialog>,
    document.body,
  );
}
