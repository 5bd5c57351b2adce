package apierror_test

import (
	"errors"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"laydown/server/internal/api"
	"laydown/server/internal/apierror"
)

func TestEveryErrorCodeHasErrorStatus(t *testing.T) {
	spec, err := openapi3.NewLoader().LoadFromFile("../../openapi.yaml")
	require.NoError(t, err)

	for _, code := range spec.Components.Schemas["ErrorCode"].Value.Enum {
		status, _ := apierror.ToResponse(apierror.New(api.ErrorCode(code.(string)), "message"))
		require.GreaterOrEqual(t, status, 400, "code %s", code)
	}
}

func TestClientGetsMessageAndLogGetsCause(t *testing.T) {
	err := apierror.Wrap(errors.New("cause"), api.ErrorCodeUnavailable, "message")

	_, body := apierror.ToResponse(err)

	require.Equal(t, "message", body.Message)
	require.EqualError(t, err, "unavailable: cause")
}
