import { Fragment } from 'react';

import Card from '../Card';
import Divider from '../Divider';
import ListRow from './ListRow';

/** A card of ListRows. Each of `rows` holds one ListRow's props. */
export default function ListCard({ rows, ...cardProps }) {
  return (
    <Card variant="list" {...cardProps}>
      {rows.map((row, index) => (
        <Fragment key={index}>
          {index > 0 ? <Divider /> : null}
          <ListRow {...row} />
        </Fragment>
      ))}
    </Card>
  );
}
