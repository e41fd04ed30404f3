import { mdiLoading } from '@mdi/js';
import { cva, type VariantProps } from 'class-variance-authority';
import { Slot } from 'radix-ui';
import type { ComponentProps, ReactElement } from 'react';
import { mergeClasses } from '../../lib/mergeClasses';
import { Icon } from './Icon';

const getButtonClasses = cva(
  'inline-flex min-h-control items-center justify-center gap-2 rounded-control px-4 py-2 text-center text-sm font-semibold transition-transform select-none active:scale-97 aria-disabled:cursor-not-allowed aria-disabled:opacity-45',
  {
    variants: {
      variant: {
        primary: 'bg-primary text-on-primary hover:bg-primary-hover',
        outline: 'border bg-surface text-foreground shadow-card hover:bg-muted',
        ghost: 'text-secondary hover:bg-muted hover:text-foreground',
        link: 'px-2 text-primary underline-offset-4 hover:underline',
        danger: 'bg-level-red text-white hover:bg-level-red-deep',
        success: 'bg-success-solid text-white hover:brightness-90',
        inverse: 'bg-white text-ink outline-white hover:brightness-95',
        translucent: 'bg-ink/35 text-white outline-white hover:bg-ink/50',
      },
    },
    defaultVariants: { variant: 'primary' },
  },
);

export type ButtonVariant = VariantProps<typeof getButtonClasses>['variant'];

export interface ButtonProps extends Omit<ComponentProps<'button'>, 'disabled'> {
  variant?: ButtonVariant;
  icon?: string;
  isPending?: boolean;
  isDisabled?: boolean;
  /** Styles the child element, such as a link, instead of rendering a button. */
  asChild?: boolean;
}

export function Button({
  variant,
  icon,
  isPending = false,
  isDisabled = false,
  asChild = false,
  className,
  children,
  onClick,
  ...props
}: ButtonProps): ReactElement {
  const Component = asChild ? Slot.Root : 'button';
  // Unlike the `disabled` attribute, `aria-disabled` keeps the keyboard focus on the button.
  const isInactive = isPending || isDisabled;
  return (
    <Component
      type={asChild ? undefined : 'button'}
      aria-disabled={isInactive || undefined}
      onClick={isInactive ? event => event.preventDefault() : onClick}
      className={mergeClasses(getButtonClasses({ variant }), className)}
      {...props}
    >
      {isPending ? (
        <Icon path={mdiLoading} className="motion-safe:animate-spin" />
      ) : (
        icon && <Icon path={icon} />
      )}
      <Slot.Slottable>{children}</Slot.Slottable>
    </Component>
  );
}

export function IconButton({
  label,
  className,
  ...props
}: ButtonProps & { label: string; icon: string }): ReactElement {
  return (
    <Button
      variant="ghost"
      aria-label={label}
      title={label}
      className={mergeClasses('size-control shrink-0 p-0', className)}
      {...props}
    />
  );
}
