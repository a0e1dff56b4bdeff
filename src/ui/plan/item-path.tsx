import { Column, NameText, PathText } from '../design';

interface ItemPathProps {
  item: { path: string; alias?: string };
  grow?: boolean;
  wraps?: boolean;
}

/** An item's path, under the name that it is known by if the path does not give that. */
export function ItemPath({ item: { path, alias }, grow, wraps }: ItemPathProps) {
  if (alias === undefined) return <PathText path={path} grow={grow} wraps={wraps} />;
  return (
    <Column grow={grow}>
      <NameText name={alias} numberOfLines={2} />
      <PathText path={path} variant="caption" muted wraps={wraps} />
    </Column>
  );
}
