/**
 * Everyone against everyone, by the circle method. One entrant stands aside while the others, in a
 * ring, pair off outwards from a point that moves round it. Played one at a time, this gives the
 * longest rests possible: from five entrants up, nobody plays twice running.
 */
export function orderOfPlay<Entrant>(entrants: readonly Entrant[]): [Entrant, Entrant][] {
  const ring = entrants.length - 1;
  const pairs: [number, number][] = [];
  for (let round = 0; round < ring; round++) {
    const centre = ring % 2 === 1 ? round : round / 2;
    for (let reach = centre % 1; reach <= ring / 2; reach++) {
      const [left, right] = [(centre - reach + ring) % ring, (centre + reach) % ring];
      pairs.push([left, left === right ? ring : right]);
    }
  }
  // Side A serves first, so each entrant has it in half their fixtures.
  return pairs.map(([first, second]) => {
    const sides =
      first < second === ((first + second) % 2 === 1) ? [first, second] : [second, first];
    return sides.map((index) => entrants[index]) as [Entrant, Entrant];
  });
}
