import type { MapAdapterProps, MapViewHandle } from '../../domain/map-view';
import {
  applyLayout,
  type Camera,
  getScreenPoint,
  type Padding,
} from '../../domain/models/viewport';
import { type NativeMap, readCamera, sendCamera } from './native-camera';

/** The SDKs may send no event for a move that changes nothing. */
export const IDLE_EVENT_TIMEOUT_MS = 300;

// Android can run a command before the props of the same commit, and applying
// padding cancels an animation. A move that ends off its target is resent.
const PADDING_RETRY_COUNT = 2;

const ZOOM_TOLERANCE = 0.01;
const POSITION_TOLERANCE_DP = 1;
const SIDES = ['top', 'right', 'bottom', 'left'] as const;
const ZERO_SIZE = { width: 0, height: 0 };

interface Move {
  readonly target: Camera;
  readonly durationMs: number;
  /** True for the move that undoes the shift caused by a padding change. */
  readonly isCompensation: boolean;
}

export interface CameraController extends MapViewHandle {
  /** Returns the target of the current move, or else the resting camera. */
  getCamera(): Camera;
  setPadding(padding: Padding): void;
  /** Call once `map` is ready: before that, its methods fail. */
  attachMap(map: NativeMap): void;
  detachMap(): void;
  handleMoveStart(isGesture: boolean): void;
  handleMoveEnd(): void;
}

/** Implements the camera half of `MapAdapterProps` on the native map's events. */
export function createCameraController(
  getProps: () => MapAdapterProps
): CameraController {
  let { initialCamera: restingCamera, padding } = getProps();
  let map: NativeMap | undefined;
  let move: Move | undefined;
  let retryCount = 0;
  let isMapMoving = false;
  let hasReportedStart = false;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  /** Changes whenever a camera that is being read becomes stale. */
  let revision = 0;

  const getCamera = (): Camera => move?.target ?? restingCamera;

  function cancelIdleReport(): void {
    revision += 1;
    clearTimeout(idleTimer);
  }

  function reportStart(): void {
    if (hasReportedStart) return;
    hasReportedStart = true;
    getProps().onCameraMoveStart();
  }

  function startMove(nextMove: Move): void {
    move = nextMove;
    cancelIdleReport();
    if (!map) return;
    sendCamera(map, move.target, move.durationMs);
    idleTimer = setTimeout(() => {
      if (!isMapMoving) void reportIdle();
    }, move.durationMs + IDLE_EVENT_TIMEOUT_MS);
  }

  async function reportIdle(): Promise<void> {
    if (!map) return;
    cancelIdleReport();
    const readRevision = revision;
    const camera = await readCamera(map, getCamera());
    if (revision !== readRevision) return;

    if (move && retryCount > 0 && !isSameCamera(camera, move.target)) {
      retryCount -= 1;
      return startMove(move);
    }
    restingCamera = camera;
    move = undefined;
    retryCount = 0;
    hasReportedStart = false;
    getProps().onCameraIdle(camera);
  }

  return {
    getCamera,

    moveCamera(target, durationMs) {
      startMove({ target, durationMs, isCompensation: false });
      reportStart();
    },

    setPadding(nextPadding) {
      if (SIDES.every((side) => nextPadding[side] === padding[side])) return;
      const viewport = { camera: getCamera(), size: ZERO_SIZE, padding };
      padding = nextPadding;
      retryCount = PADDING_RETRY_COUNT;
      if (move && !move.isCompensation) return startMove(move);
      // The camera is unknown from the start of a gesture until it is reported.
      if (hasReportedStart && !move) return;

      // Both SDKs keep the camera's target, which shifts the tiles.
      const { camera } = applyLayout(viewport, { size: ZERO_SIZE, padding });
      startMove({ target: camera, durationMs: 0, isCompensation: true });
    },

    attachMap(readyMap) {
      map = readyMap;
      isMapMoving = false;
      if (move) startMove(move);
      else void reportIdle();
    },

    detachMap() {
      map = undefined;
      isMapMoving = false;
      cancelIdleReport();
    },

    handleMoveStart(isGesture) {
      if (!map) return;
      isMapMoving = true;
      cancelIdleReport();
      if (isGesture) move = undefined;
      if (!move?.isCompensation) reportStart();
    },

    handleMoveEnd() {
      isMapMoving = false;
      void reportIdle();
    },
  };
}

function isSameCamera(camera: Camera, target: Camera): boolean {
  const padding = { top: 0, right: 0, bottom: 0, left: 0 };
  const { x, y } = getScreenPoint({ camera, size: ZERO_SIZE, padding }, target);
  return (
    Math.hypot(x, y) <= POSITION_TOLERANCE_DP &&
    Math.abs(camera.zoom - target.zoom) <= ZOOM_TOLERANCE
  );
}
