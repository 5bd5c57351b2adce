# The illustration palette of each color name that a lure file can use.

Ayu: { primary: '#C9CFA8', secondary: '#6B7440', accent: '#F4F1DC' }
Black: { primary: '#23262D', secondary: '#0E1014', accent: '#4B515C' }
Black and blue: { primary: '#1B2130', secondary: '#1D4ED8', accent: '#3B82F6' }
Black and chartreuse: { primary: '#1F232B', secondary: '#B5D916', accent: '#DDF247' }
Black and red: { primary: '#201C20', secondary: '#8F1520', accent: '#E0313B' }
Bluegill: { primary: '#6F8F6A', secondary: '#34495A', accent: '#F09A36' }
Bone: { primary: '#F1E9D2', secondary: '#D6CBA8', accent: '#FFFBF0' }
Brown: { primary: '#6B4A2B', secondary: '#452E19', accent: '#9A7445' }
Brown and orange: { primary: '#6A4526', secondary: '#D96A1B', accent: '#F59E42' }
Brown craw: { primary: '#8A5A2B', secondary: '#4A2F17', accent: '#F08A2C' }
Chartreuse: { primary: '#D3EA2B', secondary: '#9DBB12', accent: '#F3FBA0' }
Chartreuse and black: { primary: '#D9EC2F', secondary: '#1A1D22', accent: '#F7931E' }
Chartreuse and blue: { primary: '#D9EC2F', secondary: '#2E7FD6', accent: '#FBF6C8' }
Chartreuse and white: { primary: '#F6F7F0', secondary: '#CFE628', accent: '#E8F57C' }
Chartreuse shad: { primary: '#E9EFE2', secondary: '#6E8B5E', accent: '#D6EA2F' }
Chrome: { primary: '#D3DAE1', secondary: '#8793A0', accent: '#F8FAFC' }
Chrome and black: { primary: '#D3DAE1', secondary: '#1C2026', accent: '#F8FAFC' }
Chrome and blue: { primary: '#D3DAE1', secondary: '#1F62D0', accent: '#F8FAFC' }
Clown: { primary: '#E2C454', secondary: '#D32F2F', accent: '#F5F5F0' }
Fire craw: { primary: '#D63A17', secondary: '#5A1A10', accent: '#FF7A1A' }
Firetiger: { primary: '#B9DD1F', secondary: '#1F6B2C', accent: '#FF7D14' }
Ghost minnow: { primary: '#D5DDD5', secondary: '#8A9A84', accent: '#F2EEF5' }
Gizzard shad: { primary: '#CBD2D6', secondary: '#56626C', accent: '#F5F3EA' }
Gold: { primary: '#E0B340', secondary: '#A2761B', accent: '#FBE9A6' }
Gold and black: { primary: '#DDB040', secondary: '#1E1D1A', accent: '#F58A2A' }
Golden shiner: { primary: '#D8B65A', secondary: '#6C6330', accent: '#F7EFCF' }
Green pumpkin: { primary: '#5F5B2E', secondary: '#3A381B', accent: '#8C8445' }
Junebug: { primary: '#3F2259', secondary: '#24122F', accent: '#2FB37A' }
Leopard frog: { primary: '#6F9A3A', secondary: '#2C4219', accent: '#F1EDB4' }
Morning dawn: { primary: '#C8609A', secondary: '#8A4A9E', accent: '#F0B4D2' }
Natural shad: { primary: '#D4DBDD', secondary: '#667A78', accent: '#FAFAF5' }
Olive: { primary: '#707538', secondary: '#474B20', accent: '#A8AB6C' }
Oxblood: { primary: '#6E3030', secondary: '#431C22', accent: '#B0605A' }
Peanut butter and jelly: { primary: '#80592F', secondary: '#5C3478', accent: '#A877C4' }
Pearl white: { primary: '#F4F4EF', secondary: '#D5DAE0', accent: '#FFFFFF' }
Perch: { primary: '#B8B04A', secondary: '#44562A', accent: '#EE8A2B' }
Plum: { primary: '#6B2248', secondary: '#41132E', accent: '#3E78D0' }
Red bug: { primary: '#8A1F2D', secondary: '#54111C', accent: '#3BAA5C' }
Red craw: { primary: '#C2271E', secondary: '#54130F', accent: '#F2711C' }
Sexy shad: { primary: '#E8ECEA', secondary: '#6C8FB0', accent: '#E9DC3A' }
Smoke: { primary: '#8D9199', secondary: '#595D66', accent: '#CFC6E3' }
Watermelon red: { primary: '#66803A', secondary: '#3D5122', accent: '#D2363A' }
White: { primary: '#FAFAF7', secondary: '#DDE2E7', accent: '#BFC7D1' }
