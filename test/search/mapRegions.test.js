import {
  getClusterRegion,
  getRegionAboveOverlay,
  getRegionAround,
  getRegionEdges,
  getVisibleEdges,
  mergeClusters,
} from '../../src/lib/search/mapRegions';

describe('getRegionAround', () => {
  test('ignores points far from the first', () => {
    const points = [
      { lat: 48, lng: -114 },
      { lat: 48.5, lng: -114 },
      { lat: 38, lng: -9 },
    ];

    expect(getRegionAround(points)).toEqual({
      lat: 48.25,
      lng: -114,
      latDelta: 0.8,
      lngDelta: 0.08,
    });
  });
});

describe('getRegionEdges', () => {
  test('wraps across the antimeridian', () => {
    const region = { lat: -17, lng: 179, latDelta: 2, lngDelta: 4 };

    expect(getRegionEdges(region)).toEqual({ north: -16, south: -18, west: 177, east: -179 });
  });

  test('stays within the world when zoomed far out', () => {
    const region = { lat: 10, lng: 50, latDelta: 220, lngDelta: 400 };

    expect(getRegionEdges(region)).toEqual({ north: 90, south: -90, west: -180, east: 180 });
  });
});

describe('getVisibleEdges', () => {
  test('includes what a tall map shows above and below the region', () => {
    const region = { lat: 0, lng: 0, latDelta: 4, lngDelta: 4 };

    expect(getVisibleEdges(region, { width: 400, height: 800 })).toEqual({
      north: 4,
      south: -4,
      east: 2,
      west: -2,
    });
  });
});

describe('getClusterRegion', () => {
  const region = { lat: 48, lng: -114, latDelta: 3, lngDelta: 3 };

  test('returns null for packages that share a pin', () => {
    expect(getClusterRegion({ north: 48, south: 48, east: -114, west: -114 }, region)).toBeNull();
  });

  test('doubles the zoom for a cluster that spans most of the region', () => {
    const cluster = { north: 49, south: 47, east: -113, west: -115 };

    expect(getClusterRegion(cluster, region)).toEqual({ ...region, latDelta: 1.5, lngDelta: 1.5 });
  });
});

describe('mergeClusters', () => {
  const clusters = [
    { lat: 48, lng: -114, package_count: 3 },
    { lat: 48, lng: -114.05, package_count: 4 },
  ];

  test.each([
    [1, [7]],
    [0.1, [3, 4]],
  ])('in a region of %d degrees gives markers of %j packages', (span, expectedCounts) => {
    const region = { lat: 48, lng: -114, latDelta: span, lngDelta: span };

    const merged = mergeClusters(clusters, region, { width: 390, height: 540 });

    expect(merged.map((cluster) => cluster.package_count)).toEqual(expectedCounts);
  });

  test('marks a joined count as truncated when either part is', () => {
    const region = { lat: 48, lng: -114, latDelta: 1, lngDelta: 1 };
    const parts = [clusters[0], { ...clusters[1], is_truncated: true }];

    const merged = mergeClusters(parts, region, { width: 390, height: 540 });

    expect(merged).toMatchObject([{ package_count: 7, is_truncated: true }]);
  });
});

describe('getRegionAboveOverlay', () => {
  const region = { lat: 0, lng: 0, latDelta: 4, lngDelta: 4 };
  const mapSize = { width: 400, height: 400 };

  test('centers a covered marker in the uncovered part of the map', () => {
    const marker = { lat: -1, lng: 0.5 };

    expect(getRegionAboveOverlay(marker, region, mapSize, 200)).toEqual({
      lat: -2,
      lng: 0.5,
      latDelta: 4,
      lngDelta: 4,
    });
  });

  test('returns null for a marker above the overlay', () => {
    expect(getRegionAboveOverlay({ lat: 1, lng: 0.5 }, region, mapSize, 200)).toBeNull();
  });
});
