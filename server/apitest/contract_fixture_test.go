package apitest

import (
	"slices"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"
)

// contractRoute is one operation of openapi.yaml.
type contractRoute struct {
	method, path string
	parameters   openapi3.Parameters
	// mediaType is empty, and bodySchema nil, for a route without a request body.
	mediaType  string
	bodySchema *openapi3.Schema
}

var loadContract = sync.OnceValues(func() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromFile("../openapi.yaml")
})

// listContractRoutes keys each route by its operationId, and /sync by each operation kind instead.
func listContractRoutes(t *testing.T) map[string]contractRoute {
	t.Helper()
	contract, err := loadContract()
	require.NoError(t, err)

	routes := map[string]contractRoute{}
	for path, item := range contract.Paths.Map() {
		for method, operation := range item.Operations() {
			route := contractRoute{method: method, path: path, parameters: slices.Concat(item.Parameters, operation.Parameters)}
			if operation.RequestBody != nil {
				for mediaType, content := range operation.RequestBody.Value.Content {
					route.mediaType, route.bodySchema = mediaType, content.Schema.Value
				}
			}
			routes[operation.OperationID] = route
		}
	}
	for kind := range contract.Components.Schemas["Operation"].Value.Discriminator.Mapping {
		routes[kind] = routes["syncOperations"]
	}
	delete(routes, "syncOperations")
	return routes
}
