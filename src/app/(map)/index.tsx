/** The map with no sheet above it. */
export default function NoSheet(): null {
  return null;
}
