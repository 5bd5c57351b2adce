id: deep_crankbait
name: Deep crankbait
category: crankbait
summary: >-
  A long-billed diver that reaches offshore schools and gets them competing.
appeal: >-
  A deep crankbait reaches an offshore school at speed, and one hooked fish often fires up the rest.
aliases:
  - deep diver
  - deep crank
  - deep diving crankbait
  - deep-diving crankbait
  - 5xd
  - 6xd
  - 8xd
  - 10xd
  - dd22
  - dt14
  - dt16
  - dt-16
  - dt20
  - dt-20
  - dredger
  - fat free shad

waterColumn: bottom
pace: fast
depthFt: { min: 10, max: 22 }
waterTempC: { min: 10, idealMin: 20, idealMax: 31, max: 40 }
traits: [exposed_hooks]
ratings:
  seasons: { winter: 2.5, pre_spawn: 3.5, spawn: 1, post_spawn: 9.5, summer: 10, fall: 6.5 }
  clarities: { clear: 7, stained: 10, muddy: 4 }
  smallmouth: 5.5
techniques:
  - name: Deep cranking
    structures:
      ledges: 10
      humps: 9.5
      points: 9
      creek_channels: 8
      rock: 7.5
      brush_piles: 7.5
      flats: 6
      standing_timber: 6
      bridges: 6
      riprap: 6
      grass: 6

sizes: { shallow: 5/8 oz, middle: 3/4 oz, deep: 1 oz }
signatureColor: Chartreuse and blue
colors:
  clear: { bright: Ghost minnow, low: Gizzard shad }
  stained: { bright: Sexy shad, low: Chartreuse and blue }
  muddy: { bright: Chartreuse and blue, low: Chartreuse and black }
gear:
  rod: 7 ft 10 in, medium-heavy moderate
  reel: Baitcaster, 5.4:1
  line: 12 lb fluorocarbon

retrieves:
  - id: deep_crankbait_dredge
    name: Dredge
    description: >-
      Cast well past the spot, put the tip near the water and wind steadily so the bait is already
      digging when it arrives. Repeat the exact cast after a bite. The first pass on any offshore
      school.
    diagram: { motion: deflect, waterColumn: bottom, cover: rock }
    pace: medium

  - id: deep_crankbait_fire_the_school
    name: Fire the school
    description: >-
      Line up with the current, lock the rod low against your side and crank flat out across the
      hard spot. Use it when you can see fish on the graph that will not start.
    diagram: { motion: burn, waterColumn: bottom, cover: rock }
    pace: fast
    structures: [ledges, humps, points]
    cues: [warm_water]

  - id: deep_crankbait_float_over_the_pile
    name: Float over the pile
    description: >-
      Slow down as the line starts to rub, raise the tip and let the lip touch the top limb. Stop
      for two seconds so it lifts clear. It draws bass out of brush without spoiling the pile.
    diagram: { motion: stop_and_go, waterColumn: middle, cover: wood }
    pace: slow
    structures: [brush_piles, standing_timber]

  - id: deep_crankbait_break_off_the_edge
    name: Break off the edge
    description: >-
      Sit deep, throw on top and dig toward the drop with the rod down. The moment it loses bottom,
      pause and twitch once. For bass that hang just off the lip when current is slack.
    diagram: { motion: stop_and_go, waterColumn: bottom, cover: open }
    pace: medium
    structures: [ledges, creek_channels, flats]
    cues: [calm]

  - id: deep_crankbait_mow_the_deep_weeds
    name: Mow the deep weeds
    description: >-
      Choose a model that barely reaches the last of the grass, cast along the edge and sweep the
      low rod hard when it bogs. Best in summer, when bass group on weed points.
    diagram: { motion: rip_and_fall, waterColumn: middle, cover: grass }
    pace: medium
    structures: [grass]
