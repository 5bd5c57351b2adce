package plan

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

func TestPlanMadeOnEveOfDaylightSavingUsesMorning(t *testing.T) {
	location, err := time.LoadLocation("America/Chicago")
	require.NoError(t, err)
	now, noon := time.Date(2027, time.March, 13, 23, 30, 0, 0, location), time.Date(2027, time.March, 14, 12, 0, 0, 0, location)

	require.Equal(t, time.Date(2027, time.March, 14, 8, 0, 0, 0, location), selectCardTime(noon, now))
}
