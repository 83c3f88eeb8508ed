import type { ReactElement, ReactNode } from 'react';

import type { CameraTarget } from '../../../domain/camera-targets';

export interface MapSheetProps<Row> {
  /** The accessible name. */
  readonly label: string;
  /** Stays in place while the rest scrolls. */
  readonly header: ReactNode;
  /** What the collapsed sheet shows. */
  readonly children: ReactNode;
  /** Shows once the sheet is pulled up, followed by the virtualised `rows`. */
  readonly details?: ReactNode;
  readonly rows?: readonly Row[];
  readonly renderRow?: (row: Row, index: number) => ReactElement;
  readonly onEndReached?: () => void;
  /** Requested when the sheet opens and when it changes, so memoise it. */
  readonly cameraTarget?: CameraTarget;
  /** Called by a swipe down and the back button. Defaults to `returnToMap`. */
  readonly onClose?: () => void;

  /** A form has one height, and scrolls above the keyboard. */
  readonly isForm?: boolean;
  /** The end of the content that stays in view as the sheet resizes. */
  readonly scrollAnchor?: 'start' | 'end';
}
