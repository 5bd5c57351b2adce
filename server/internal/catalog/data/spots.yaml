# The locations from which a plan takes its targets. `seasons` rates, from 0 to 10, how likely
# bass are to hold there.

- title: Inside grass edges
  structure: grass
  zone: shallow
  detail: Sandy holes and lanes between the grass and the bank
  maxDepthFt: 6
  seasons: { winter: 2, pre_spawn: 8, spawn: 10, post_spawn: 8, summer: 5, fall: 7 }

- title: Grass flats
  structure: grass
  zone: middle
  detail: The greenest clumps that stop short of the surface
  maxDepthFt: 10
  seasons: { winter: 6, pre_spawn: 10, spawn: 6, post_spawn: 9, summer: 7, fall: 10 }

- title: Outside grass edges
  structure: grass
  zone: deep
  detail: Points and turns in the weed line, near hard bottom
  maxDepthFt: 20
  seasons: { winter: 9, pre_spawn: 7, spawn: 2, post_spawn: 8, summer: 10, fall: 8 }

- title: Pad pockets
  structure: lily_pads
  zone: shallow
  detail: Firm bottom among the stems and roots
  maxDepthFt: 4
  isShaded: true
  seasons: { winter: 2, pre_spawn: 7, spawn: 10, post_spawn: 7, summer: 6, fall: 6 }

- title: Pad points
  structure: lily_pads
  zone: shallow
  detail: Where the field juts out or a lane cuts through it
  maxDepthFt: 5
  isShaded: true
  seasons: { winter: 2, pre_spawn: 6, spawn: 7, post_spawn: 9, summer: 8, fall: 8 }

- title: Deep pad edges
  structure: lily_pads
  zone: middle
  detail: The last pads before open water
  maxDepthFt: 6
  isShaded: true
  seasons: { winter: 4, pre_spawn: 7, spawn: 5, post_spawn: 7, summer: 8, fall: 7 }

- title: Thin mats
  structure: matted_vegetation
  zone: shallow
  detail: Hollow underneath, with bluegill popping in them
  maxDepthFt: 4
  isShaded: true
  seasons: { winter: 2, pre_spawn: 4, spawn: 6, post_spawn: 8, summer: 8, fall: 9 }

- title: Thick mats
  structure: matted_vegetation
  zone: middle
  detail: The heaviest canopy, where two kinds of plant mix
  maxDepthFt: 7
  isShaded: true
  seasons: { winter: 9, pre_spawn: 7, spawn: 5, post_spawn: 7, summer: 10, fall: 8 }

- title: Mat edges
  structure: matted_vegetation
  zone: middle
  detail: Cuts and points next to deeper water
  maxDepthFt: 8
  seasons: { winter: 5, pre_spawn: 6, spawn: 5, post_spawn: 7, summer: 7, fall: 7 }

- title: Shallow laydowns
  structure: laydowns
  zone: shallow
  detail: Lone logs and stumps in the pockets
  isShaded: true
  seasons: { winter: 2, pre_spawn: 8, spawn: 9, post_spawn: 8, summer: 7, fall: 9 }

- title: Laydown tips
  structure: laydowns
  zone: middle
  detail: The outer limbs of trees on steeper banks
  maxDepthFt: 12
  isShaded: true
  seasons: { winter: 6, pre_spawn: 9, spawn: 5, post_spawn: 8, summer: 7, fall: 8 }

- title: Sunken trees
  structure: laydowns
  zone: deep
  detail: Where the channel swings close to the bank
  maxDepthFt: 18
  seasons: { winter: 7, pre_spawn: 5, spawn: 2, post_spawn: 5, summer: 6, fall: 5 }

- title: Shallow timber
  structure: standing_timber
  zone: shallow
  detail: The thickest trunks and stumps in the coves
  seasons: { winter: 2, pre_spawn: 8, spawn: 9, post_spawn: 7, summer: 4, fall: 8 }

- title: Timber lines
  structure: standing_timber
  zone: middle
  detail: Old fence rows and tree lines that lead to the flats
  seasons: { winter: 6, pre_spawn: 9, spawn: 5, post_spawn: 8, summer: 7, fall: 8 }

- title: Deep timber edges
  structure: standing_timber
  zone: deep
  detail: The outside trees along a drop
  isOffshore: true
  seasons: { winter: 9, pre_spawn: 6, spawn: 2, post_spawn: 7, summer: 9, fall: 6 }

- title: Flooded bushes
  structure: brush_piles
  zone: shallow
  detail: The outermost bushes and shallow piles
  isShaded: true
  seasons: { winter: 1, pre_spawn: 7, spawn: 9, post_spawn: 7, summer: 4, fall: 6 }

- title: Mid-depth brush
  structure: brush_piles
  zone: middle
  detail: Piles between the coves and the main lake
  isOffshore: true
  seasons: { winter: 6, pre_spawn: 8, spawn: 4, post_spawn: 9, summer: 8, fall: 8 }

- title: Deep brush piles
  structure: brush_piles
  zone: deep
  detail: Lone piles on the ends of points and drops
  maxDepthFt: 25
  isOffshore: true
  seasons: { winter: 8, pre_spawn: 5, spawn: 1, post_spawn: 7, summer: 10, fall: 7 }

- title: Shallow docks
  structure: docks
  zone: shallow
  detail: Walkways and back corners in the coves
  isShaded: true
  seasons: { winter: 1, pre_spawn: 7, spawn: 9, post_spawn: 8, summer: 6, fall: 8 }

- title: Dock ends
  structure: docks
  zone: middle
  detail: The outer posts and floats of the first docks in a cove
  isShaded: true
  seasons: { winter: 4, pre_spawn: 8, spawn: 6, post_spawn: 9, summer: 8, fall: 8 }

- title: Deep docks
  structure: docks
  zone: deep
  detail: Marina slips and docks over the channel
  maxDepthFt: 22
  isShaded: true
  seasons: { winter: 7, pre_spawn: 5, spawn: 2, post_spawn: 6, summer: 7, fall: 6 }

- title: Gravel and boulders
  structure: rock
  zone: shallow
  detail: Pea gravel with scattered larger rocks
  seasons: { winter: 2, pre_spawn: 7, spawn: 10, post_spawn: 7, summer: 4, fall: 8 }

- title: Rock transitions
  structure: rock
  zone: middle
  detail: Where chunk rock changes to gravel or sand
  seasons: { winter: 8, pre_spawn: 10, spawn: 6, post_spawn: 8, summer: 6, fall: 9 }

- title: Deep rock piles
  structure: rock
  zone: deep
  detail: Isolated rock on an otherwise clean bottom
  isOffshore: true
  seasons: { winter: 9, pre_spawn: 6, spawn: 2, post_spawn: 7, summer: 9, fall: 8 }

- title: Riprap banks
  structure: riprap
  zone: shallow
  detail: Any bulge, drain or drift log along the rocks
  seasons: { winter: 3, pre_spawn: 8, spawn: 6, post_spawn: 8, summer: 5, fall: 8 }

- title: Riprap corners
  structure: riprap
  zone: middle
  detail: The ends of dams and causeways
  seasons: { winter: 7, pre_spawn: 9, spawn: 4, post_spawn: 7, summer: 6, fall: 8 }

- title: Base of the riprap
  structure: riprap
  zone: deep
  detail: The seam where rock meets soft bottom
  maxDepthFt: 20
  seasons: { winter: 8, pre_spawn: 5, spawn: 2, post_spawn: 5, summer: 7, fall: 5 }

- title: Flat points
  structure: points
  zone: shallow
  detail: Slow tapers of clay or gravel at cove mouths
  seasons: { winter: 2, pre_spawn: 6, spawn: 8, post_spawn: 9, summer: 5, fall: 8 }

- title: Secondary points
  structure: points
  zone: middle
  detail: The first points inside creeks and bays
  seasons: { winter: 7, pre_spawn: 10, spawn: 6, post_spawn: 9, summer: 5, fall: 9 }

- title: Main-lake points
  structure: points
  zone: deep
  detail: The side that drops fastest
  seasons: { winter: 10, pre_spawn: 6, spawn: 2, post_spawn: 8, summer: 10, fall: 8 }

- title: Ledge tops
  structure: ledges
  zone: middle
  detail: Shell beds and hard spots on the crown
  isOffshore: true
  seasons: { winter: 4, pre_spawn: 6, spawn: 3, post_spawn: 8, summer: 7, fall: 7 }

- title: Ledge breaks
  structure: ledges
  zone: deep
  detail: The lip of the drop, where current hits it
  isOffshore: true
  seasons: { winter: 7, pre_spawn: 4, spawn: 1, post_spawn: 10, summer: 10, fall: 6 }

- title: Ledge corners
  structure: ledges
  zone: deep
  detail: Where a ditch or creek cuts through the ledge
  isOffshore: true
  seasons: { winter: 8, pre_spawn: 5, spawn: 1, post_spawn: 8, summer: 9, fall: 6 }

- title: Shoal tops
  structure: humps
  zone: shallow
  detail: High spots that you can see from the boat
  isOffshore: true
  seasons: { winter: 1, pre_spawn: 4, spawn: 7, post_spawn: 8, summer: 4, fall: 7 }

- title: Hump crowns
  structure: humps
  zone: middle
  detail: The roughest patch on top
  isOffshore: true
  seasons: { winter: 5, pre_spawn: 6, spawn: 4, post_spawn: 9, summer: 7, fall: 8 }

- title: Deep hump edges
  structure: humps
  zone: deep
  detail: The steep side, nearest the basin
  isOffshore: true
  seasons: { winter: 9, pre_spawn: 5, spawn: 1, post_spawn: 7, summer: 10, fall: 8 }

- title: Backs of creeks
  structure: creek_channels
  zone: shallow
  detail: Where the ditch fades into the flat
  seasons: { winter: 2, pre_spawn: 7, spawn: 8, post_spawn: 5, summer: 4, fall: 9 }

- title: Channel swings
  structure: creek_channels
  zone: middle
  detail: Outside bends that touch the bank
  seasons: { winter: 8, pre_spawn: 10, spawn: 4, post_spawn: 7, summer: 6, fall: 9 }

- title: Channel junctions
  structure: creek_channels
  zone: deep
  detail: Where two ditches meet, with bait nearby
  isOffshore: true
  seasons: { winter: 10, pre_spawn: 6, spawn: 1, post_spawn: 7, summer: 8, fall: 6 }

- title: Bluff pockets
  structure: bluffs
  zone: shallow
  detail: Notches and rock slides in the wall
  isShaded: true
  seasons: { winter: 2, pre_spawn: 4, spawn: 6, post_spawn: 5, summer: 4, fall: 5 }

- title: Bluff ends
  structure: bluffs
  zone: middle
  detail: Where the wall breaks down into chunk rock
  seasons: { winter: 9, pre_spawn: 9, spawn: 3, post_spawn: 6, summer: 6, fall: 8 }

- title: Bluff shelves
  structure: bluffs
  zone: deep
  detail: Steps in the wall below the waterline
  isShaded: true
  seasons: { winter: 9, pre_spawn: 5, spawn: 1, post_spawn: 5, summer: 8, fall: 6 }

- title: Shallow flats
  structure: flats
  zone: shallow
  detail: Firm bottom with any lone stump, rock or weed clump
  seasons: { winter: 1, pre_spawn: 7, spawn: 10, post_spawn: 7, summer: 4, fall: 8 }

- title: Ditches across flats
  structure: flats
  zone: middle
  detail: Slight troughs that lead toward the bank
  seasons: { winter: 4, pre_spawn: 8, spawn: 6, post_spawn: 8, summer: 5, fall: 8 }

- title: Edges of flats
  structure: flats
  zone: deep
  detail: The first drop into deeper water
  isOffshore: true
  seasons: { winter: 7, pre_spawn: 6, spawn: 2, post_spawn: 7, summer: 8, fall: 7 }

- title: Bridge corners
  structure: bridges
  zone: shallow
  detail: Where the causeway squeezes bait through
  seasons: { winter: 3, pre_spawn: 7, spawn: 4, post_spawn: 8, summer: 5, fall: 8 }

- title: Bridge pilings
  structure: bridges
  zone: middle
  detail: The eddy behind each piling
  isOffshore: true
  isShaded: true
  seasons: { winter: 6, pre_spawn: 7, spawn: 3, post_spawn: 7, summer: 8, fall: 8 }

- title: Bridge channels
  structure: bridges
  zone: deep
  detail: Rubble and footings beside the main span
  isOffshore: true
  isShaded: true
  seasons: { winter: 8, pre_spawn: 5, spawn: 1, post_spawn: 6, summer: 8, fall: 6 }
