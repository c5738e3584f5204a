/** A circle as its owner sees it on creating it, which the others then join. */
export async function circleOf(owner, ...members) {
  const circle = await owner.ok.post('/circles', { name: 'Smart Village B12' });
  for (const member of members) {
    await member.ok.post('/circles/join', { inviteCode: circle.inviteCode });
  }
  return circle;
}
