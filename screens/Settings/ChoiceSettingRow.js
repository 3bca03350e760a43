import {useState} from 'react';

import {ChoiceDialog} from '../../components/dialogs/ChoiceDialog';
import {ListRow} from '../../components/lists/ListRow';
import {
  useCommands,
  useLocalizer,
  useSelector,
} from '../../contexts/StoreContext';

/** Shows the setting `name`, and changes it to one of `options` in a dialog. */
export function ChoiceSettingRow({name, icon, message, options}) {
  const {t} = useLocalizer();
  const {updateSettings} = useCommands();
  const value = useSelector(state => state.settings[name]);
  const [isChoosing, setIsChoosing] = useState(false);
  const title = t(`settings.names.${name}`);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={options.find(option => option.value === value).title}
        onPress={() => setIsChoosing(true)}
        testID={`settings.${name}`}
      />
      {isChoosing && (
        <ChoiceDialog
          title={title}
          message={message}
          options={options}
          selectedValue={value}
          onSelect={newValue => updateSettings({[name]: newValue})}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
