import {createTiePointQuery} from '@/domain/lot/titleReview';

import {createPointRecord} from '../../dev/testing/generatePoints';
import {openConnectionWithPoints} from '../../dev/testing/pointDatabase';
import {findTiePointSuggestions} from './tiePointSuggestions';

const POINTS = [
  'BLLM 1|CAD-77|Alcala|Cagayan',
  'BLLM 1|CAD-78|Alcala|Pangasinan',
  'BLLM 1|MCadm 592-D|Las Piñas|Metro Manila',
  'BLLM 11|MCadm 592-D|Las Piñas|Metro Manila',
  'BLLM 1|CAD-137|Rizal|Nueva Ecija',
  'BLLM 1|PLS-592|San Jose|Batangas',
  'MMA-40|PRS|Las Piñas|Metro Manila',
  ...Array.from(
    {length: 80},
    (_, index) => `BLLM 1|CAD-${1000 + index}|Abucay|Bataan`,
  ),
];

async function suggestPoints(
  pointText: string,
  locationText: string | null = null,
) {
  const connection = await openConnectionWithPoints(
    POINTS.map(row => {
      const [monumentId, surveyNumber, municipality, province] = row.split('|');
      return createPointRecord({
        monumentId,
        surveyNumber,
        municipality,
        province,
      });
    }),
  );
  const suggestions = await findTiePointSuggestions(
    connection,
    createTiePointQuery(pointText, locationText),
  );
  return suggestions.map(
    ({point}) => `${point.monumentId} ${point.surveyNumber}`,
  );
}

describe('findTiePointSuggestions', () => {
  it.each([
    'B.L.L.M. No. 1, Cad. 592-D',
    'BLLM#1 Las Pinas Cadastre',
    'Bureau of Lands Location Monument No. 1, City of Las Piñas',
  ])('finds the one monument of %j', async text => {
    expect(await suggestPoints(text)).toEqual(['BLLM 1 MCadm 592-D']);
  });

  it('ranks towns of one name by the province of the lot', async () => {
    expect(
      await suggestPoints('BLLM 1, Mp. of Alcala', 'Province of Pangasinan'),
    ).toEqual(['BLLM 1 CAD-78', 'BLLM 1 CAD-77']);
  });

  it('uses the location of the lot when the monument has no town', async () => {
    expect(
      await suggestPoints('BLLM 1', 'Barrio of San Jose, City of Las Piñas'),
    ).toEqual(['BLLM 1 MCadm 592-D']);
  });

  it('suggests a rare ID by itself', async () => {
    expect(await suggestPoints('PRS92 control monument "MMA-40"')).toEqual([
      'MMA-40 PRS',
    ]);
  });

  it.each([
    'BLLM 1',
    'BLLM 1, Antipolo, Rizal',
    'BLLM 1, San Jose del Monte',
    "the church'; --",
  ])('suggests nothing for %j', async text => {
    expect(await suggestPoints(text)).toEqual([]);
  });
});
