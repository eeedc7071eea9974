import BottomBar from '../ui/layout/BottomBar';
import SubmitRow from './SubmitRow';

/** The bottom bar of a form that fills a screen. It takes SubmitRow's props. */
export default function SubmitBar(submitProps) {
  return (
    <BottomBar>
      <SubmitRow variant="accent" {...submitProps} />
    </BottomBar>
  );
}
