/** A browser wakes no closed page. */
export async function setBackgroundCheck(_isOn: boolean): Promise<void> {}
