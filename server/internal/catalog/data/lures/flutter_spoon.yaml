id: flutter_spoon
name: Flutter spoon
category: metal
summary: >-
  A broad spoon that rocks down like a dying gizzard shad, for offshore schools.
appeal: >-
  A flutter spoon’s wide, flashing fall tempts the biggest bass in a school that has seen every crankbait.
aliases:
  - flutter
  - big spoon
  - magnum spoon
  - ben parker spoon
  - lake fork spoon
  - nichols spoon
  - sexy spoon
  - casting spoon
  - ledge spoon

waterColumn: middle
pace: medium
depthFt: { min: 10, max: 35 }
waterTempC: { min: 12, idealMin: 20, idealMax: 31, max: 40 }
traits: [exposed_hooks]
ratings:
  seasons: { winter: 2.5, pre_spawn: 1, spawn: 0.5, post_spawn: 8, summer: 8.5, fall: 6.5 }
  clarities: { clear: 8, stained: 8.5, muddy: 2 }
  smallmouth: 4.5
techniques:
  - name: Hopping bottom
    structures:
      ledges: 10
      humps: 7.5
      points: 6.5
      creek_channels: 8
      bridges: 7
      docks: 6.5
      standing_timber: 5

sizes: { shallow: 4 in, middle: 5 in, deep: 6 in }
signatureColor: Chrome
colors:
  clear: { bright: Chrome, low: Gizzard shad }
  stained: { bright: Chrome, low: Gold }
  muddy: { bright: Gold, low: Chartreuse shad }
gear:
  rod: 7 ft 6 in, heavy
  reel: Baitcaster, 7.5:1
  line: 20 lb fluorocarbon

retrieves:
  - id: flutter_spoon_sweep_and_flutter
    name: Sweep and flutter
    description: >-
      Let it land, sweep the rod from nine to twelve o’clock and drop it back with a bow in the line
      so the spoon rocks freely. Strike at any jump. The main retrieve for offshore schools.
    diagram: { motion: lift_and_fall, waterColumn: bottom, cover: open }
    pace: medium

  - id: flutter_spoon_flip_it_over
    name: Flip it over
    description: >-
      Raise the tip just enough to turn the spoon over, then let it lie for two seconds. It looks
      like a shad’s last kicks, for bass pinned to the bottom in slack current.
    diagram: { motion: hop, waterColumn: bottom, cover: rock }
    pace: slow
    structures: [ledges, humps, points]

  - id: flutter_spoon_crank_and_stall
    name: Crank and stall
    description: >-
      Count it down to the fish, reel five hard turns with the rod at ten o’clock and stop for three
      seconds. Use it when the school is suspended well above the structure.
    diagram: { motion: stop_and_go, waterColumn: middle, cover: open }
    pace: fast
    cues: [warm_water]

  - id: flutter_spoon_backslide_the_slips
    name: Backslide the slips
    description: >-
      Pitch to the edge of the shade and feed slack from a low rod so the spoon planes away from
      you, underneath. For summer bass hanging below deep floats and spans.
    diagram: { motion: pitch, waterColumn: middle, cover: dock }
    pace: medium
    structures: [docks, bridges]
