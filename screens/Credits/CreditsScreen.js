import {StackScreen} from '../../components/layout/Screen';
import {ListCard} from '../../components/lists/ListCard';
import {ListRow} from '../../components/lists/ListRow';
import {Text} from '../../components/text/Text';
import {useLocalizer} from '../../contexts/StoreContext';
import credits from './credits.json';

export function CreditsScreen() {
  const {t, joinPhrases} = useLocalizer();
  return (
    <StackScreen title={t('credits.title')}>
      <Text color="textMuted">{t('credits.introduction')}</Text>
      {Object.entries(credits).map(([section, works]) => (
        <ListCard key={section} title={t(`credits.sections.${section}`)}>
          {works.map(({name, authors, license}) => (
            <ListRow
              key={name}
              tabIndex={0}
              title={name}
              subtitle={joinPhrases(authors, license)}
            />
          ))}
        </ListCard>
      ))}
    </StackScreen>
  );
}
