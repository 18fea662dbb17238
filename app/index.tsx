/** The sky belongs to the root layout, so that it stays mounted. Its route adds nothing over it. */
export default function SkyRoute(): null {
  return null;
}
