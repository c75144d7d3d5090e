import { Art } from './Art';
import { type GhostPose, poses } from './poses';

interface Props {
  pose: GhostPose;
  size: number;
  label?: string;
}

export function Ghost({ pose, size, label }: Props) {
  return <Art picture={poses[pose]} width={size} label={label} />;
}
