id: swim_jig
name: Swim jig
category: jig
summary: >-
  A pointed head that slips through grass and wood with a quiet, natural swimming action.
appeal: >-
  A swim jig swims cleanly through cover that fouls other moving baits, and passes for a bluegill or a shad.
aliases:
  - swimjig
  - swimming jig
  - swim jig and trailer
  - california swim jig
  - heavy cover swim jig

waterColumn: shallow
pace: medium
depthFt: { min: 1, max: 6 }
waterTempC: { min: 9, idealMin: 15, idealMax: 29, max: 40 }
ratings:
  seasons: { winter: 2, pre_spawn: 7, spawn: 8, post_spawn: 9, summer: 7.5, fall: 8 }
  clarities: { clear: 8, stained: 10, muddy: 6.5 }
  smallmouth: 5
techniques:
  - name: Swimming through cover
    structures:
      grass: 10
      lily_pads: 10
      matted_vegetation: 6
      laydowns: 8
      brush_piles: 7.5
      standing_timber: 6.5
      flats: 6
      riprap: 5
      creek_channels: 5
  - name: Skipping docks
    structures: { docks: 8 }

sizes: { shallow: 1/4 oz, middle: 3/8 oz, deep: 1/2 oz }
signatureColor: Bluegill
colors:
  clear: { bright: Bluegill, low: Green pumpkin }
  stained: { bright: Bluegill, low: White }
  muddy: { bright: Black and blue, low: Black and blue }
trailers: { coldWater: 3.8 in paddle tail, warmWater: 4 in flapping craw }
gear:
  rod: 7 ft 3 in, medium-heavy
  reel: Baitcaster, 7.1:1
  line: 17 lb fluorocarbon
  vegetationLine: 40 lb braid

retrieves:
  - id: swim_jig_just_out_of_sight
    name: Just out of sight
    description: >-
      Hold the rod at ten o’clock and wind at whatever speed keeps the jig at the edge of
      visibility. Let a bass load the rod before you swing. Start here wherever a blade seems too
      loud.
    diagram: { motion: steady, waterColumn: shallow, cover: open }
    pace: medium

  - id: swim_jig_alabama_shake
    name: Alabama shake
    description: >-
      Keep the tip at eleven o’clock and pump it nonstop as you reel, so the skirt pulses high in
      the water without racing forward. For warm, shallow bank grass and bushes.
    diagram: { motion: shake, waterColumn: shallow, cover: grass }
    pace: fast
    structures: [grass, lily_pads, matted_vegetation, brush_piles]
    cues: [warm_water]

  - id: swim_jig_drop_in_the_gaps
    name: Drop in the gaps
    description: >-
      Swim it over the vegetation with the rod up, then bow the tip for a count of two at each hole
      or edge. Use it when wakes follow the jig but nothing commits.
    diagram: { motion: stop_and_go, waterColumn: shallow, cover: grass }
    pace: slow
    structures: [grass, lily_pads, matted_vegetation]

  - id: swim_jig_run_the_floats
    name: Run the floats
    description: >-
      Skip it along the side of the dock and start reeling at once, tip low, so it tracks right
      under the floats. Hesitate at the corner. At its best when shad are spawning on the docks.
    diagram: { motion: skip, waterColumn: shallow, cover: dock }
    pace: medium
    structures: [docks]

  - id: swim_jig_trace_the_trunk
    name: Trace the trunk
    description: >-
      Cast beyond the wood and guide the jig along its length with a raised tip, letting it nick
      each fork and sag for a beat. It picks off the active fish before you move in to flip.
    diagram: { motion: deflect, waterColumn: shallow, cover: wood }
    pace: medium
    structures: [laydowns, standing_timber, brush_piles]
