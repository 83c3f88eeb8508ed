import { err, type Result } from 'neverthrow';

import type { Message } from '@/core/i18n/message';

import {
  type Axis,
  convertAngleToDegrees,
  MAX_ANGLE_TEXT_LENGTH,
  normalizeAngleText,
  readAngle,
  validateDegrees,
} from './angle';

// Spreadsheets write small values as `1E-05`. The exponent must be signed,
// because `1E5` may be a mistyped hemisphere.
const PLAIN_DECIMAL_PATTERN = /^-?\d+(?:[.,]\d+)?(?:[eE][-+]\d+)?$/;

/** Parses one field or cell: decimal degrees, or degrees, minutes, seconds. */
export function parseDegrees(
  text: string,
  axis: Axis
): Result<number, Message> {
  const trimmedText = text.trim();
  if (PLAIN_DECIMAL_PATTERN.test(trimmedText)) {
    return validateDegrees(Number(trimmedText.replace(',', '.')), axis);
  }
  if (trimmedText === '') return err({ key: `coordinates.${axis}.empty` });

  const angle =
    trimmedText.length <= MAX_ANGLE_TEXT_LENGTH
      ? readAngle(normalizeAngleText(trimmedText))
      : undefined;
  if (!angle) return err({ key: `coordinates.${axis}.notNumber` });
  if (angle.axis && angle.axis !== axis) {
    return err({ key: `coordinates.${axis}.wrongAxis` });
  }
  return convertAngleToDegrees(angle).andThen((degrees) =>
    validateDegrees(degrees, axis)
  );
}
