package apitest

import (
	"encoding/json"
	"math/rand/v2"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ropeline/server/internal/openapi"
)

const (
	badInputSeed      = 1
	mutationsPerRoute = 40
	maxErrorLength    = 1000
)

// forEachRoute runs check as a caller whose unmodified request would succeed.
func forEachRoute(t *testing.T, isSelected func(contractRoute) bool, check func(*testing.T, accessScenario, contractRoute, routeCase)) {
	t.Helper()
	for name, route := range listContractRoutes(t) {
		if !isSelected(route) {
			continue
		}
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			callerKind := "owner"
			if routeCases[name].rule == allowInvitee {
				callerKind = "invited"
			}
			check(t, newAccessScenario(t, callerKind), route, routeCases[name])
		})
	}
}

func (r contractRoute) hasBody() bool       { return r.mediaType != "" }
func (r contractRoute) hasJSONBody() bool   { return r.mediaType == "application/json" }
func (r contractRoute) hasParameters() bool { return len(r.parameters) > 0 }

// assertClientError expects a 4xx status with a known code and a short message, or a guest's error page.
func assertClientError(t *testing.T, route contractRoute, response apiResponse, description string) {
	t.Helper()
	if !assert.Equal(t, 4, response.status/100, "%.100s: status %d: %.200s", description, response.status, response.body) {
		return
	}
	if strings.HasPrefix(route.path, "/invitations/") && strings.HasPrefix(response.header.Get("Content-Type"), "text/html") {
		return
	}
	detail := decodeBody[openapi.ErrorReply](response).Error
	if results := decodeBody[openapi.SyncReply](response).Results; len(results) > 0 {
		detail = *results[0].Error
	}
	assert.True(t, detail.Code.Valid() && detail.Message != "" && len(detail.Message) <= maxErrorLength, "%.100s: %.200s", description, response.body)
}

func TestEveryInvalidBodyFieldIsRefused(t *testing.T) {
	t.Parallel()
	forEachRoute(t, contractRoute.hasJSONBody, func(t *testing.T, scenario accessScenario, route contractRoute, request routeCase) {
		var validBody any
		require.NoError(t, json.Unmarshal([]byte(scenario.expandTemplate(request.body)), &validBody))
		require.NoError(t, route.bodySchema.VisitJSON(validBody))

		for _, variant := range listInvalidValues(route.bodySchema, validBody) {
			body, err := json.Marshal(variant.value)
			require.NoError(t, err)
			request.body = string(body)

			assertClientError(t, route, scenario.sendCase(route, request), "body"+variant.description)
		}
	})
}

func TestEveryInvalidParameterIsRefused(t *testing.T) {
	t.Parallel()
	forEachRoute(t, contractRoute.hasParameters, func(t *testing.T, scenario accessScenario, route contractRoute, request routeCase) {
		for _, reference := range route.parameters {
			parameter := reference.Value
			for _, text := range append(listInvalidTexts(parameter.Schema.Value), "\xff\xfe", strings.Repeat("a", 5000)) {
				invalidScenario, invalidRequest := scenario, request
				if parameter.In == "path" {
					invalidScenario = scenario.replaceValue(parameter.Name, url.PathEscape(text))
				} else {
					invalidRequest.query = "?" + parameter.Name + "=" + url.QueryEscape(text)
				}
				assertClientError(t, route, invalidScenario.sendCase(route, invalidRequest), parameter.Name+" = "+url.QueryEscape(text))
			}
			if parameter.In == "query" && parameter.Required {
				assertClientError(t, route, scenario.sendCase(route, routeCase{body: request.body}), parameter.Name+" is missing")
			}
		}
	})
}

func TestEveryMalformedBodyIsRefused(t *testing.T) {
	t.Parallel()
	scenario := newAccessScenario(t, "owner")
	bodies := []string{"", "{", `{"name": "A"} trailing`, "\x00\xff", "<name>A</name>", "rsvp=%00&rsvp[9]=%ff", strings.Repeat("[", 20_000)}
	mediaTypes := []string{"", "application/json", "text/xml", "application/x-www-form-urlencoded", "multipart/form-data", "multipart/form-data; boundary=a"}
	for name, route := range listContractRoutes(t) {
		if !route.hasBody() {
			continue
		}
		for _, mediaType := range mediaTypes {
			for _, body := range bodies {
				header := http.Header{"Content-Type": {mediaType}}
				response := scenario.caller.sendRequest(route.method, scenario.expandTemplate(route.path), header, strings.NewReader(body))

				assertClientError(t, route, response, name+" "+mediaType+" "+url.QueryEscape(body))
			}
		}
	}
}

// The caller manages both events, so only the check that a row belongs to its event can refuse the id.
func TestEveryIDOfAnotherEventIsRefused(t *testing.T) {
	t.Parallel()
	foreign := newAccessScenario(t, "manager")
	scenario := newAccessScenarioOwnedBy(foreign.caller.apiClient, "owner")
	for name, route := range listContractRoutes(t) {
		request := routeCases[name]
		for _, placeholder := range []string{"list_id", "hidden_list_id", "tier_id", "artist_tier_id", "guest_id", "check_in_id", "membership_id"} {
			if strings.Contains(route.path+request.query+request.body, "{"+placeholder+"}") {
				response := scenario.replaceValue(placeholder, foreign.values[placeholder]).sendCase(route, request)

				assertClientError(t, route, response, name+" "+placeholder)
			}
		}
	}
}

func TestListAndQRCodeOfAnotherEventAreNotFound(t *testing.T) {
	t.Parallel()
	owner := createEvent(t)
	foreign := owner.createEvent(buildEventInput())

	owner.post(owner.getPath("/invitation-mailings"), jsonObject{"list_id": foreign.mainListID}).requireStatus(http.StatusNotFound)
	owner.post(owner.getPath("/check-ins"), jsonObject{"qr_code": foreign.addGuest(0).QrCode}).requireStatus(http.StatusNotFound)
}

func TestRandomlyMutatedBodiesCauseNoServerError(t *testing.T) {
	t.Parallel()
	fragments := []string{"", "0", "9", "-", " ", `\u0000`, `\ud800`, `\r\n`, "\xff", "null", "'", "%", "?", "@", "\u202e", "😀", `"`, "99999999999"}
	forEachRoute(t, contractRoute.hasBody, func(t *testing.T, scenario accessScenario, route contractRoute, request routeCase) {
		random := rand.New(rand.NewPCG(badInputSeed, uint64(len(request.body))))
		for range mutationsPerRoute {
			body := scenario.replaceValue("new_id", uuid.NewString()).expandTemplate(request.body)
			index := random.IntN(len(body))
			body = body[:index] + fragments[random.IntN(len(fragments))] + body[index+random.IntN(2):]

			if response := scenario.sendCase(route, routeCase{body: body}); response.status >= http.StatusBadRequest {
				assertClientError(t, route, response, body)
			}
		}
	})
}
