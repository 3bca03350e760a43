import {useState} from 'react';

import {MessageDialog} from '../../components/dialogs/MessageDialog';
import {Icon} from '../../components/graphics/Icon';
import {ListCard} from '../../components/lists/ListCard';
import {ListRow} from '../../components/lists/ListRow';
import {useServices} from '../../contexts/ServicesContext';
import {useLocalizer, useToday} from '../../contexts/StoreContext';
import {useAction} from '../../hooks/useAction';
import {formatProgressShareText} from '../../localization/formatShareText';
import {getNextPage} from '../../logic/pages';
import {getPagePosition, getQuranAppUrl} from '../../logic/quran/positions';

function QuranAppRow({position, page}) {
  const {t, formatPosition} = useLocalizer();
  const {sharing} = useServices();
  const [isAppMissing, setIsAppMissing] = useState(false);
  const openQuranApp = useAction(async () => {
    const isOpened = await sharing.openUrl(getQuranAppUrl(position));
    setIsAppMissing(!isOpened);
  });

  return (
    <>
      <ListRow
        icon="book-open-variant"
        title={t('home.openQuranApp')}
        subtitle={formatPosition(position)}
        trailing={<Icon name="open-in-new" color="textMuted" size={20} />}
        onPress={openQuranApp}
        testID="home.openQuranApp"
      />
      {isAppMissing && (
        <MessageDialog
          title={t('home.noQuranAppTitle')}
          message={t('home.noQuranAppMessage', {
            page,
            position: formatPosition(position),
          })}
          onClose={() => setIsAppMissing(false)}
        />
      )}
    </>
  );
}

export function HomeActions({target, progress}) {
  const localizer = useLocalizer();
  const {sharing} = useServices();
  const today = useToday();
  const nextPage = getNextPage(progress.currentPage);
  const position = getPagePosition(nextPage, target.totalPages);
  const shareProgress = useAction(
    () =>
      sharing.shareText(
        formatProgressShareText(localizer, target, progress, today),
      ),
    'shareFailed',
  );
  if (!progress.hasStarted) {
    return null;
  }

  return (
    <ListCard>
      {position && <QuranAppRow position={position} page={nextPage} />}
      <ListRow
        icon="share-variant-outline"
        title={localizer.t('home.shareProgress')}
        onPress={shareProgress}
        testID="home.share"
      />
    </ListCard>
  );
}
