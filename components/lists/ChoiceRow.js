import {Icon} from '../graphics/Icon';
import {ListRow} from './ListRow';

/** One option of a radio group. */
export function ChoiceRow({isSelected, ...props}) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? 'primary' : 'outline'}
          size={24}
        />
      }
      {...props}
    />
  );
}
