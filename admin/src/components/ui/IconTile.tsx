import type { ReactElement } from 'react';
import { mergeClasses } from '../../lib/mergeClasses';
import { Icon } from './Icon';
import { TONE_CLASSES, type Tone } from './tones';

interface IconTileProps {
  icon: string;
  tone: Tone;
  /** A decorative thumbnail that replaces the icon. */
  imageUrl?: string | null;
}

export function IconTile({ icon, tone, imageUrl }: IconTileProps): ReactElement {
  const className = mergeClasses(
    'grid size-11 shrink-0 place-items-center rounded-control object-cover',
    TONE_CLASSES[tone],
  );
  if (imageUrl) {
    return <img src={imageUrl} alt="" loading="lazy" className={className} />;
  }
  return (
    <span className={className}>
      <Icon path={icon} className="size-6" />
    </span>
  );
}
