# The season of each month by region: days 1-15, then day 16 to the end of the month.

southeast:
  - [winter, winter] # January
  - [pre_spawn, pre_spawn] # February
  - [pre_spawn, spawn] # March
  - [spawn, spawn] # April
  - [post_spawn, post_spawn] # May
  - [summer, summer] # June
  - [summer, summer] # July
  - [summer, summer] # August
  - [summer, fall] # September
  - [fall, fall] # October
  - [fall, fall] # November
  - [winter, winter] # December

south_central:
  - [winter, winter] # January
  - [pre_spawn, pre_spawn] # February
  - [pre_spawn, spawn] # March
  - [spawn, spawn] # April
  - [post_spawn, post_spawn] # May
  - [summer, summer] # June
  - [summer, summer] # July
  - [summer, summer] # August
  - [summer, fall] # September
  - [fall, fall] # October
  - [fall, fall] # November
  - [winter, winter] # December

west:
  - [winter, winter] # January
  - [pre_spawn, pre_spawn] # February
  - [pre_spawn, pre_spawn] # March
  - [spawn, spawn] # April
  - [spawn, post_spawn] # May
  - [post_spawn, summer] # June
  - [summer, summer] # July
  - [summer, summer] # August
  - [summer, fall] # September
  - [fall, fall] # October
  - [fall, fall] # November
  - [winter, winter] # December

midwest:
  - [winter, winter] # January
  - [winter, winter] # February
  - [pre_spawn, pre_spawn] # March
  - [pre_spawn, spawn] # April
  - [spawn, spawn] # May
  - [post_spawn, post_spawn] # June
  - [summer, summer] # July
  - [summer, summer] # August
  - [fall, fall] # September
  - [fall, fall] # October
  - [fall, winter] # November
  - [winter, winter] # December

northeast:
  - [winter, winter] # January
  - [winter, winter] # February
  - [pre_spawn, pre_spawn] # March
  - [pre_spawn, spawn] # April
  - [spawn, spawn] # May
  - [post_spawn, post_spawn] # June
  - [summer, summer] # July
  - [summer, summer] # August
  - [fall, fall] # September
  - [fall, fall] # October
  - [fall, winter] # November
  - [winter, winter] # December

north_intl:
  - [winter, winter] # January
  - [winter, winter] # February
  - [pre_spawn, pre_spawn] # March
  - [pre_spawn, spawn] # April
  - [spawn, spawn] # May
  - [post_spawn, post_spawn] # June
  - [summer, summer] # July
  - [summer, summer] # August
  - [summer, fall] # September
  - [fall, fall] # October
  - [fall, fall] # November
  - [winter, winter] # December

south_intl:
  - [summer, summer] # January
  - [summer, summer] # February
  - [summer, fall] # March
  - [fall, fall] # April
  - [fall, fall] # May
  - [winter, winter] # June
  - [winter, winter] # July
  - [pre_spawn, pre_spawn] # August
  - [pre_spawn, spawn] # September
  - [spawn, spawn] # October
  - [post_spawn, post_spawn] # November
  - [summer, summer] # December
