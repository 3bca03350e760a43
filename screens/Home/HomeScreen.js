import {useSelector} from '../../contexts/StoreContext';
import {selectProgress} from '../../data/store/selectors';
import {ActiveHome} from './ActiveHome';
import {EmptyHome} from './EmptyHome';

export function HomeScreen() {
  const record = useSelector(state => state.activeRecord);
  const progress = useSelector(selectProgress);
  return record ? (
    <ActiveHome record={record} progress={progress} />
  ) : (
    <EmptyHome />
  );
}
