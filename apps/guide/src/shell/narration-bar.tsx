import { MiniPlayer } from '../features/narration/mini-player';
import { UnheardPoints } from '../features/narration/unheard-points';

/** The bottom of every screen, above the tabs. */
export function NarrationBar() {
  return (
    <>
      <UnheardPoints />
      <MiniPlayer />
    </>
  );
}
