package catalog

import (
	"context"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"strings"

	"laydown/server/internal/api"
)

// Handler serves GET /catalog.
type Handler struct {
	response api.Catalog
	etag     string
}

// NewHandler builds the response and its ETag once, since the catalog is immutable.
func NewHandler(catalog *Catalog) (*Handler, error) {
	response := catalog.buildResponse()
	body, err := json.Marshal(response)
	if err != nil {
		return nil, fmt.Errorf("encode catalog: %w", err)
	}
	return &Handler{response: response, etag: fmt.Sprintf(`"%x"`, sha256.Sum256(body))}, nil
}

// GetCatalog returns the lures and the season table, or 304 if the client's copy is current.
func (h *Handler) GetCatalog(_ context.Context, request api.GetCatalogRequestObject) (api.GetCatalogResponseObject, error) {
	// If-None-Match can hold a list, and a compressing proxy adds the weak prefix W/.
	if header := request.Params.IfNoneMatch; header != nil && strings.Contains(*header, h.etag) {
		return api.GetCatalog304Response{}, nil
	}
	return api.GetCatalog200JSONResponse{
		Body:    h.response,
		Headers: api.GetCatalog200ResponseHeaders{ETag: h.etag},
	}, nil
}
