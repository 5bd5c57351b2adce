id: medium_crankbait
name: Medium crankbait
category: crankbait
summary: >-
  A diver for the band between the bank and the offshore drops, where bass stage in spring and fall.
appeal: >-
  A medium crankbait digs along the first drop off the bank and finds groups of bass quickly.
aliases:
  - crankbait
  - crank
  - crank bait
  - plug
  - medium diver
  - mid-depth crankbait
  - medium diving crankbait
  - wiggle wart
  - wart
  - rock crawler
  - rkcrawler
  - dt6
  - dt-6
  - dt8
  - dt10
  - dt-10
  - 3xd
  - bandit 200
  - bandit 300
  - deep little n

waterColumn: middle
pace: fast
depthFt: { min: 5, max: 12 }
waterTempC: { min: 4, idealMin: 9, idealMax: 26, max: 36 }
traits: [exposed_hooks, wind_favored]
ratings:
  seasons: { winter: 5.5, pre_spawn: 8.5, spawn: 4, post_spawn: 7.5, summer: 6.5, fall: 8 }
  clarities: { clear: 7.5, stained: 10, muddy: 5.5 }
  smallmouth: 7
techniques:
  - name: Cranking rock
    structures:
      rock: 10
      points: 9.5
      riprap: 9.5
      bluffs: 7
      bridges: 7.5
      humps: 7.5
      ledges: 7.5
  - name: Covering water
    structures: { creek_channels: 8.5, flats: 7, grass: 6.5 }
  - name: Deflecting off cover
    structures: { brush_piles: 6, standing_timber: 6, laydowns: 5.5 }

sizes: { shallow: 3/8 oz, middle: 1/2 oz, deep: 5/8 oz }
signatureColor: Brown craw
colors:
  clear: { bright: Ghost minnow, low: Natural shad, preSpawn: Brown craw }
  stained: { bright: Sexy shad, low: Chartreuse and blue, preSpawn: Red craw }
  muddy: { bright: Chartreuse and black, low: Firetiger }
gear:
  rod: 7 ft 2 in, medium moderate
  reel: Baitcaster, 6.4:1
  line: 12 lb fluorocarbon

retrieves:
  - id: medium_crankbait_root_the_bottom
    name: Root the bottom
    description: >-
      Keep the boat at a depth the bait can reach, angle casts ahead and wind with the tip down so
      it scuttles over the stones without a stop. The classic for windy rock banks.
    diagram: { motion: deflect, waterColumn: bottom, cover: rock }
    pace: medium
    structures: [rock, points, riprap, humps, ledges]

  - id: medium_crankbait_crank_and_coast
    name: Crank and coast
    description: >-
      Reel eight turns with the rod low, stop until the bait begins to rise, then restart sharply.
      Use it over clean bottom or around bait, where nothing else breaks its rhythm.
    diagram: { motion: stop_and_go, waterColumn: middle, cover: open }
    pace: medium

  - id: medium_crankbait_crawdad_crawl
    name: Crawdad crawl
    description: >-
      Once it touches, halve your speed and hold the rod sideways so the bait noses from stone to
      stone. Let it sit for a second when it sticks. For cold water and soft bites.
    diagram: { motion: drag, waterColumn: bottom, cover: rock }
    pace: slow
    cues: [cold_water]

  - id: medium_crankbait_snap_the_weed_line
    name: Snap the weed line
    description: >-
      Run it along the outside edge, tip at nine o’clock, and pop it hard whenever it catches a
      strand. Bass patrolling the edge hit as it tears loose.
    diagram: { motion: rip_and_fall, waterColumn: middle, cover: grass }
    pace: fast
    structures: [grass]

  - id: medium_crankbait_speed_crank
    name: Speed crank
    description: >-
      Point the rod at the bait and reel as fast as it will track, straight through every collision.
      In warm water this forces a reaction from bass that have studied slower lures.
    diagram: { motion: burn, waterColumn: bottom, cover: rock }
    pace: fast
    cues: [warm_water]
